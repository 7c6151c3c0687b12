import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionForm } from '@/components/sessions/SessionForm';
import { useFriends } from '@/store/friends';

export default function NewSession(): ReactElement {
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const invitees = useFriends().friends.filter(({ id }) => id === invite);
  return <SessionForm key={invitees.length} invitees={invitees} />;
}
