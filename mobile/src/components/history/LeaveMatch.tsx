import type { Match } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ErrorNotice, goBack, Row, Rows, toast, useTask, type IconName } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { toApiError } from '@/lib/http';
import { useDeleteMatchMutation, useDisputeMatchMutation, useDisputeWindowQuery } from '@/store/history';
import { useLocalMatches } from '@/store/scoring';

type Props = {
  matchId: string;
  wording: 'remove' | 'dispute';
  icon: IconName;
  detail?: string;
  message: string;
  send: () => Promise<unknown>;
};

/** Asks first, then takes the match out of this player's history and off this device. */
function LeaveMatch({ matchId, wording, icon, detail, message, send }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { forget } = useLocalMatches();
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useTask(async () => {
    await send();
    setAsking(false);
    goBack();
    toast(t(`${wording}.done`));
    await forget(matchId);
  });
  return (
    <>
      <Rows>
        <Row danger icon={icon} label={t(`${wording}.action`)} detail={detail} onPress={() => setAsking(true)} />
      </Rows>
      <ConfirmSheet
        danger
        visible={asking}
        title={t(`${wording}.title`)}
        message={message}
        confirmLabel={t(`${wording}.confirm`)}
        loading={busy}
        onConfirm={() => void run()}
        onClose={() => setAsking(false)}
      >
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}

export function DeleteMatch({ match: { id, rated } }: { match: Match }): ReactElement {
  const { t } = useTranslation('history');
  const [deleteMatch] = useDeleteMatchMutation();
  const send = async (): Promise<void> => {
    const { error } = await deleteMatch({ params: { id } });
    // A match that is gone already, or never reached the server, is as good as deleted.
    if (error && ![404, 410].includes(toApiError(error).status)) throw error;
  };
  const message = rated ? `${t('remove.rated')} ${t('remove.everyone')}` : t('remove.everyone');
  return <LeaveMatch matchId={id} wording="remove" icon="trash-outline" message={message} send={send} />;
}

export function DisputeMatch({ match: { id } }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('history');
  const dates = useDates();
  const until = useDisputeWindowQuery({ params: { id } }).currentData?.until;
  const [dispute] = useDisputeMatchMutation();
  if (!until) return null;
  return (
    <LeaveMatch
      matchId={id}
      wording="dispute"
      icon="flag-outline"
      detail={t('dispute.until', { date: dates.date(until) })}
      message={t('dispute.message')}
      send={() => dispute({ params: { id } }).unwrap()}
    />
  );
}
