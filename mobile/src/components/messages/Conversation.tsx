import type { Attachment, Message } from '@padel/contract';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button, EmptyState, IconButton, Inline, QueryView, Row, Screen, Text } from '@/components/ui';
import { usableData } from '@/components/ui/QueryView';
import { useDates } from '@/lib/dates';
import { errorText } from '@/lib/errors';
import { joinFacts } from '@/lib/format';
import { itemsOf } from '@/store/api';
import { useMessagesInfiniteQuery, usePartnerQuery, useReadMessagesMutation } from '@/store/messages';
import { useOutgoing, type Unsent } from '@/store/messages-unsent';
import { useMe } from '@/store/session';
import { AttachedCard } from './AttachedCard';
import { attachmentIcons } from './attachments';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

export function Conversation({ otherId, shared }: { otherId: string; shared: Attachment | null }): ReactElement {
  const { t } = useTranslation('messages');
  const dates = useDates();
  const me = useMe();
  const focused = useIsFocused();
  const partner = usableData(usePartnerQuery({ params: { id: otherId } }));
  const query = useMessagesInfiniteQuery({ params: { id: otherId } });
  const pages = usableData(query);
  const arrived = useMemo(() => itemsOf(pages), [pages]);
  const { unsent, send, retry, discard } = useOutgoing(me.id, otherId, arrived);

  const [markRead] = useReadMessagesMutation();
  const upTo = arrived.find(({ senderId, read }) => senderId === otherId && !read)?.id;
  useEffect(() => {
    if (focused && upTo) void markRead({ params: { id: otherId }, body: { upTo } });
  }, [focused, markRead, otherId, upTo]);

  const draw = (message: Message | Unsent): ReactElement => {
    const { id, body, attachment } = message;
    if ('senderId' in message) {
      const card = attachment && <AttachedCard type={attachment.type} card={message.card} />;
      return <Bubble own={message.senderId === me.id} body={body} card={card} caption={dates.dayAndTime(message.createdAt)} />;
    }
    const failed = message.state === 'failed';
    const card = attachment && <Row icon={attachmentIcons[attachment.type]} label={t(`kind.${attachment.type}`)} />;
    const caption = joinFacts(t(`state.${message.state}`), !!message.error && errorText(message.error));
    return (
      <Bubble own body={body} card={card} caption={caption} failed={failed}>
        {failed && (
          <Inline gap="sm">
            <Button small variant="text" label={t('discard')} onPress={() => discard(id)} />
            <Button small variant="secondary" label={t('retry')} onPress={() => retry(message)} />
          </Inline>
        )}
      </Bubble>
    );
  };

  const shown = [...unsent, ...arrived];
  const closed = (
    <Text grow center color="muted">
      {t('errors.cannot_message')}
    </Text>
  );
  return (
    <Screen
      title={partner?.user.displayName ?? t('title')}
      scroll={false}
      actions={partner && <IconButton icon="person-outline" label={t('profile')} onPress={() => router.push(`/player/${otherId}`)} />}
      footer={partner && (partner.canSend ? <Composer shared={shared} onSend={send} /> : closed)}
    >
      {shown.length === 0 ? (
        <QueryView query={query}>
          {() => <EmptyState icon="chatbubble-outline" title={t('firstTitle')} message={t('firstMessage')} />}
        </QueryView>
      ) : (
        <FlatList
          inverted
          tabIndex={0}
          data={shown}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => draw(item)}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
