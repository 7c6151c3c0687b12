import type { ReactElement } from 'react';
import { SessionDetail } from '@/components/sessions/SessionDetail';
import { SessionLoader } from '@/components/sessions/SessionLoader';

export default function Session(): ReactElement {
  return <SessionLoader>{(session) => <SessionDetail session={session} />}</SessionLoader>;
}
