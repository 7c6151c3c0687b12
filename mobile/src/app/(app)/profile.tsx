import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyCodeSheet } from '@/components/friends/MyCodeSheet';
import { BlockedSheet } from '@/components/profile/BlockedSheet';
import { EditProfile } from '@/components/profile/EditProfile';
import { LevelFacts } from '@/components/profile/LevelFacts';
import { ProfileBanner } from '@/components/profile/ProfileBanner';
import { IconButton, Row, Rows, Screen, Section } from '@/components/ui';
import { useMe } from '@/store/session';

export default function OwnProfile(): ReactElement {
  const { t } = useTranslation('friends');
  const me = useMe();
  const [sheet, setSheet] = useState<'code' | 'blocked' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Screen
      title={t('profile.title')}
      banner="green"
      bannerContent={<ProfileBanner user={me} />}
      actions={<IconButton onDark icon="qr-code-outline" label={t('code.mine')} onPress={() => setSheet('code')} />}
    >
      <LevelFacts user={me} />
      <Rows>
        <Row icon="settings-outline" label={t('own.settings')} onPress={() => router.push('/settings')} />
        <Row icon="ban-outline" label={t('own.blockedPlayers')} onPress={() => setSheet('blocked')} />
      </Rows>
      <Section title={t('own.edit')}>
        <EditProfile />
      </Section>
      <MyCodeSheet visible={sheet === 'code'} onClose={close} />
      {sheet === 'blocked' && <BlockedSheet onClose={close} />}
    </Screen>
  );
}
