import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, IconButton, Row, Rows, Section } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { errorText } from '@/lib/errors';
import { joinFacts } from '@/lib/format';
import { useMatchRecordingsQuery } from '@/store/video';
import { discardLocal, upload, useLocalRecordings, type LocalRecording } from '@/store/video-uploads';

const clock = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function LocalRow({ recording: { id, state, durationSec, progress, error } }: { recording: LocalRecording }): ReactElement {
  const { t } = useTranslation('video');
  const [asking, setAsking] = useState(false);
  if (state === 'recording') return <Row icon="ellipse" label={t('record.running')} value={clock(durationSec)} />;
  if (state === 'uploading') return <Row icon="videocam-outline" label={t('upload.running')} value={`${Math.floor(progress * 100)}%`} />;
  const actions = (
    <>
      <Button small label={t('retry')} onPress={() => void upload(id)} />
      <IconButton plain icon="trash-outline" label={t('delete.action')} onPress={() => setAsking(true)} />
    </>
  );
  const reason = error && error.code !== 'network' ? errorText(error) : t('upload.kept');
  return (
    <>
      <Row label={t('upload.failed')} detail={joinFacts(clock(durationSec), reason)} actions={actions} />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('delete.title')}
        message={t('delete.local')}
        confirmLabel={t('delete.action')}
        onConfirm={() => void discardLocal(id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** The match's recordings on this device and on the server, under `title` if there is one. */
export function RecordingRows({
  matchId,
  playable = true,
  title,
}: {
  matchId: string;
  playable?: boolean;
  title?: string;
}): ReactElement | null {
  const { t } = useTranslation('video');
  const dates = useDates();
  const local = useLocalRecordings(matchId);
  const { data, refetch } = useMatchRecordingsQuery({ params: { id: matchId } });
  // An upload that ends leaves the one list for the other.
  useEffect(() => void refetch(), [local.length, refetch]);
  const stored = (playable && data?.items.filter(({ id }) => !local.some((kept) => kept.id === id))) || [];
  if (local.length + stored.length === 0) return null;
  const rows = (
    <Rows>
      {local.map((recording) => (
        <LocalRow key={recording.id} recording={recording} />
      ))}
      {stored.map(({ id, startedAt, durationSec }) => (
        <Row
          key={id}
          icon="play"
          label={t('recordedAt', { time: dates.time(startedAt) })}
          value={clock(durationSec)}
          onPress={() => router.push(`/recording/${id}`)}
        />
      ))}
    </Rows>
  );
  return title ? <Section title={title}>{rows}</Section> : rows;
}

export function MatchRecordings({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation('video');
  return <RecordingRows matchId={matchId} title={t('recordings')} />;
}
