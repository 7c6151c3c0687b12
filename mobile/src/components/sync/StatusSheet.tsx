import type { MatchView } from '@padel/sync';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { teamName } from '@/components/scoring/format';
import { Labelled, Notice, Row, Rows, Sheet, toast } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { useSyncEngine } from '@/store/scoring-engine';
import { ParkedCard } from './ParkedCard';
import { QuestionSheet } from './QuestionSheet';

const DEVICE_ICONS = { phone: 'phone-portrait-outline', web: 'globe-outline', watch: 'watch-outline' } as const;

/** Where a match stands with the server: what waits, what needs the player, and who else is scoring. */
export function StatusSheet({ view, onClose }: { view: MatchView; onClose: () => void }): ReactElement {
  const { t } = useTranslation('sync');
  const dates = useDates();
  const engine = useSyncEngine();
  const [openId, setOpenId] = useState<string>();
  const { id, match, waiting, unsent, connection, questions, parked, presence, prompt } = view;
  const question = questions.find((candidate) => candidate.id === openId);

  // A phone shows one sheet at a time, so a failed write is told in this one.
  useEffect(() => {
    if (prompt?.kind !== 'unsaved') return;
    toast(t('unsaved.message'));
    engine.scorer(id).dismissPrompt();
  }, [prompt, engine, id, t]);

  if (match && question) {
    const { answer } = engine.scorer(id);
    return <QuestionSheet match={match} question={question} onAnswer={(choice) => void answer(question.id, choice)} onClose={onClose} />;
  }

  const needsPlayer = questions.length + parked.length > 0;
  const devices = connection === 'online' ? (presence?.devices ?? []) : [];
  const subtitle = match ? t('versus', { a: teamName(match, 'A'), b: teamName(match, 'B') }) : undefined;
  return (
    <Sheet visible title={t('sheet.title')} subtitle={subtitle} onClose={onClose}>
      {connection !== 'online' || (unsent && !needsPlayer) ? (
        <Notice
          icon={connection === 'online' ? 'time-outline' : 'cloud-offline-outline'}
          text={waiting > 0 ? t('sheet.waiting', { count: waiting }) : t(unsent ? 'sheet.unsent' : 'sheet.offline')}
          action={{ label: t('retry'), onPress: () => void engine.catchUp() }}
        />
      ) : (
        !needsPlayer && <Notice tone="green" icon="checkmark-circle" text={t('sheet.synced')} />
      )}
      {questions.map(({ id: questionId, taps }) => (
        <Notice
          key={questionId}
          text={t('sheet.question', { count: taps.length })}
          action={{ label: t('decide'), onPress: () => setOpenId(questionId) }}
        />
      ))}
      {parked.map((item) => (
        <ParkedCard key={item.what} matchId={id} parked={item} />
      ))}
      {devices.length > 0 && (
        <Labelled label={t('sheet.devices')}>
          <Rows>
            {devices.map(({ deviceId, kind, name, lastSeenAt }) => (
              <Row
                key={deviceId}
                icon={DEVICE_ICONS[kind]}
                label={name}
                detail={t(`device.${kind}`)}
                value={deviceId === engine.deviceId ? t('device.this') : dates.ago(lastSeenAt)}
              />
            ))}
          </Rows>
        </Labelled>
      )}
    </Sheet>
  );
}
