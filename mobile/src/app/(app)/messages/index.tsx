import type { ReactElement } from 'react';
import { ThreadList } from '@/components/messages/ThreadList';

export default function Messages(): ReactElement {
  return <ThreadList shared={null} />;
}
