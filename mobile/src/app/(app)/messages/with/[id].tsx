import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { attachmentFrom } from '@/components/messages/attachments';
import { Conversation } from '@/components/messages/Conversation';

export default function MessagesWith(): ReactElement {
  const { id, ...shared } = useLocalSearchParams<{ id: string; type?: string; refId?: string }>();
  return <Conversation key={id} otherId={id} shared={attachmentFrom(shared)} />;
}
