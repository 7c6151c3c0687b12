import type { Profile } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarGroup, Button, Card, Column, FigureTile, Inline, Notice, Section, Text } from '@/components/ui';
import { firstName } from '@/lib/format';
import { LevelFacts } from './LevelFacts';

/** Everything on another player's profile above their matches. */
export function ProfileFacts({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('friends');
  const { id, relation, record, mutualFriends: mutual } = profile;
  const name = firstName(profile.displayName);
  const mutualNames = [...mutual.some.map((friend) => firstName(friend.displayName)), ...(mutual.count > mutual.some.length ? ['…'] : [])];
  return (
    <>
      {relation === 'received' && <Notice icon="person-add" text={t('profile.asksYou', { name })} />}
      {relation === 'sent' && <Notice icon="time" text={t('profile.waiting', { name })} />}
      <LevelFacts user={profile}>
        {mutual.count > 0 && (
          <Inline gap="md">
            <AvatarGroup people={mutual.some.map((friend) => ({ name: friend.displayName, url: friend.avatarUrl }))} />
            <Column grow gap="none">
              <Text variant="strong">{t('profile.mutual', { count: mutual.count })}</Text>
              <Text variant="caption">{mutualNames.join(', ')}</Text>
            </Column>
          </Inline>
        )}
        {relation === 'friend' && (
          <Button
            small
            variant="secondary"
            icon="trending-up"
            label={t('profile.compare')}
            onPress={() => router.push(`/level?compare=${id}`)}
          />
        )}
      </LevelFacts>
      {record && record.played > 0 && (
        <Section title={t('profile.record')} trailing={<Text variant="caption">{t('record.played', { count: record.played })}</Text>}>
          <Card>
            <Inline>
              <FigureTile figure={`${record.wonWith}–${record.lostWith}`} caption={t('profile.together')} />
              <FigureTile tone="violet" figure={`${record.wonAgainst}–${record.lostAgainst}`} caption={t('profile.against', { name })} />
            </Inline>
          </Card>
        </Section>
      )}
    </>
  );
}
