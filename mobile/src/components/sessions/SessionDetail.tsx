import type { PlaySession } from '@padel/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerRow } from '@/components/friends/PlayerRow';
import { PushPermission } from '@/components/notifications/PushPermission';
import { Button, ConfirmSheet, IconButton, Row, Rows, Screen, Section, ShareLinkSheet, Tag, toastError } from '@/components/ui';
import { useMe } from '@/store/session';
import { useAnswerSessionMutation, useCancelSessionMutation } from '@/store/sessions';
import { ResponseTag } from './SessionCard';
import { SessionFacts } from './SessionFacts';

export function SessionDetail({ session }: { session: PlaySession }): ReactElement {
  const { t } = useTranslation('sessions');
  const me = useMe();
  const [sheet, setSheet] = useState<'share' | 'cancel' | null>(null);
  const [answer] = useAnswerSessionMutation();
  const [cancel, cancelling] = useCancelSessionMutation();
  const { id, host, venue, players, state } = session;
  const params = { id };
  const going = players.filter(({ response }) => response === 'yes');
  const close = (): void => setSheet(null);

  function startMatch(): void {
    const likely = [...going, ...players.filter(({ response }) => response === 'maybe')].map(({ user }) => user.id);
    const four = [...new Set([me.id, ...likely])].slice(0, 4);
    router.push({ pathname: '/match/new', params: { players: four.join(), ...(venue && { venueId: venue.id, venueName: venue.name }) } });
  }

  return (
    <Screen
      title={t('session')}
      actions={state === 'planned' && <IconButton icon="qr-code-outline" label={t('share')} onPress={() => setSheet('share')} />}
      footer={state !== 'cancelled' && <Button grow label={t('startMatch')} onPress={startMatch} />}
    >
      <SessionFacts session={session} onAnswer={(response) => void answer({ params, body: { response } }).unwrap().catch(toastError)} />
      <Section title={t('players', { going: going.length })}>
        <Rows>
          {players.map(({ user, response }) => (
            <PlayerRow
              key={user.id}
              user={user}
              actions={user.id === host.id ? <Tag label={t('host')} /> : <ResponseTag response={response} />}
            />
          ))}
        </Rows>
      </Section>
      {state === 'planned' && host.id === me.id && (
        <Rows>
          <Row icon="create-outline" label={t('edit')} onPress={() => router.push(`/session/${id}/edit`)} />
          <Row danger icon="close-circle-outline" label={t('cancel')} onPress={() => setSheet('cancel')} />
        </Rows>
      )}
      {state === 'planned' && <PushPermission />}
      <ShareLinkSheet visible={sheet === 'share'} onClose={close} title={t('share')} subtitle={t('shareHint')} url={session.url} />
      <ConfirmSheet
        danger
        visible={sheet === 'cancel'}
        title={t('cancelTitle')}
        message={t('cancelMessage')}
        confirmLabel={t('cancel')}
        cancelLabel={t('keep')}
        loading={cancelling.isLoading}
        onConfirm={() => void cancel({ params }).unwrap().catch(toastError).finally(close)}
        onClose={close}
      />
    </Screen>
  );
}
