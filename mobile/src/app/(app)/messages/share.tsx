import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { attachmentFrom } from '@/components/messages/attachments';
import { ThreadList } from '@/components/messages/ThreadList';

export default function ShareInMessage(): ReactElement {
  return <ThreadList shared={attachmentFrom(useLocalSearchParams<{ type?: string; refId?: string }>())} />;
}
