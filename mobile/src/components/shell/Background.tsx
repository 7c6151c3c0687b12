import type { ReactElement } from 'react';
import { WorkoutRunner } from '@/components/health/WorkoutRunner';
import { MessageRunner } from '@/components/messages/MessageRunner';
import { NotificationRunner } from '@/components/notifications/NotificationRunner';
import { ReminderRunner } from '@/components/sessions/ReminderRunner';
import { SyncRunner } from '@/components/sync/SyncRunner';
import { useMeQuery } from '@/store/session';

/** What runs on every screen while a player is signed in. */
export function Background(): ReactElement {
  useMeQuery();
  return (
    <>
      <SyncRunner />
      <WorkoutRunner />
      <MessageRunner />
      <NotificationRunner />
      <ReminderRunner />
    </>
  );
}
