import type { ReactElement } from 'react';
import { SessionForm } from '@/components/sessions/SessionForm';
import { SessionLoader } from '@/components/sessions/SessionLoader';

export default function EditSession(): ReactElement {
  return <SessionLoader>{(session) => <SessionForm session={session} />}</SessionLoader>;
}
