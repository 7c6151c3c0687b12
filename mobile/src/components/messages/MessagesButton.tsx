import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useUnreadMessagesQuery } from '@/store/messages';

export function MessagesButton(): ReactElement {
  const { t } = useTranslation('messages');
  const count = useUnreadMessagesQuery().data?.count ?? 0;
  const label = count > 0 ? t('unreadButton', { count }) : t('title');
  return <IconButton icon="chatbubble-outline" label={label} badge={count} onPress={() => router.push('/messages')} />;
}
