import type { Attachment, Thread } from '@padel/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPicker } from '@/components/friends/PlayerPicker';
import { Avatar, Button, Column, EmptyState, List, Row, Screen, Tag, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { useThreadsInfiniteQuery } from '@/store/messages';

/** With `shared`, the chosen conversation opens with that card in its composer. */
export function ThreadList({ shared }: { shared: Attachment | null }): ReactElement {
  const { t } = useTranslation('messages');
  const dates = useDates();
  const threads = useThreadsInfiniteQuery();
  const [picking, setPicking] = useState(false);

  const open = (userId: string): void =>
    shared ? router.replace({ pathname: `/messages/with/${userId}`, params: shared }) : router.push(`/messages/with/${userId}`);

  const row = ({ user, last, lastAt, unread }: Thread): ReactElement => (
    <Row
      leading={<Avatar name={user.displayName} url={user.avatarUrl} />}
      label={user.displayName}
      detail={
        <Text variant="caption" numberOfLines={1}>
          {last?.body || (last?.attachment ? t(`kind.${last.attachment.type}`) : t('firstTitle'))}
        </Text>
      }
      trailing={
        <Column gap="xs" center>
          <Text variant="caption">{dates.ago(lastAt)}</Text>
          {unread > 0 && <Tag tone="coral" label={t('unread', { count: unread })} />}
        </Column>
      }
      highlighted={unread > 0}
      onPress={() => open(user.id)}
    />
  );

  return (
    <Screen
      title={t(shared ? 'sendTo' : 'title')}
      scroll={false}
      footer={<Button grow icon="chatbubble-outline" label={t('new')} onPress={() => setPicking(true)} />}
    >
      <List
        grouped
        query={threads}
        keyOf={({ id }) => id}
        renderItem={row}
        empty={<EmptyState icon="chatbubble-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      <PlayerPicker
        visible={picking}
        title={t('new')}
        guests={false}
        offerMe={false}
        onPick={({ userId }) => userId && open(userId)}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
