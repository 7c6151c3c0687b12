import type { SessionAnswer } from '@padel/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionFacts } from '@/components/sessions/SessionFacts';
import { QueryView, Screen, toastError } from '@/components/ui';
import { useJoinSessionMutation, useSharedSessionQuery } from '@/store/sessions';

export default function JoinSession(): ReactElement {
  const { t } = useTranslation('sessions');
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useSharedSessionQuery({ params: { code } });
  const [join] = useJoinSessionMutation();
  const answer = (response: SessionAnswer): void => void join({ params: { code }, body: { response } }).unwrap().catch(toastError);
  if (query.currentData?.response && !query.isFetching) return <Redirect href={`/session/${query.currentData.id}`} />;
  return (
    <Screen title={t('session')}>
      <QueryView query={query}>{(session) => <SessionFacts session={session} onAnswer={answer} />}</QueryView>
    </Screen>
  );
}
