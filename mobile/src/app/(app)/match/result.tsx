import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ResultForm } from '@/components/history/ResultForm';
import { typedResultOf } from '@/components/history/resultValues';
import { entriesOf } from '@/components/history/scoreEntry';
import { Spinner } from '@/components/ui';
import { newId } from '@/lib/ids';
import { useTypeResultMutation } from '@/store/history';
import { useNextSetup } from '@/store/scoring-setup';

export default function TypeResult(): ReactElement {
  const { setup, ready } = useNextSetup();
  // One id for the form, so that a second try cannot save the match twice.
  const [id] = useState(newId);
  const [endedAt] = useState(() => new Date());
  const [typeResult] = useTypeResultMutation();
  if (!ready) return <Spinner />;
  const { rules, players, venue } = setup;
  return (
    <ResultForm
      initial={{ rules, players, venue, endedAt, entries: entriesOf(), mvpSlot: null, note: '' }}
      save={(values) => typeResult({ params: { id }, body: typedResultOf(values) }).unwrap()}
      onSaved={() => router.replace(`/match/${id}`)}
    />
  );
}
