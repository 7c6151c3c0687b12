import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ConfirmSheet, goBack, IconButton, QueryView, Screen, toastError } from '@/components/ui';
import { DownloadButton } from '@/components/video/DownloadButton';
import { RecordingPlayer } from '@/components/video/RecordingPlayer';
import { isGone } from '@/lib/http';
import { useDeleteRecordingMutation, useRecordingQuery } from '@/store/video';

export default function RecordingScreen(): ReactElement {
  const { t } = useTranslation('video');
  const { id: recordingId } = useLocalSearchParams<{ id: string }>();
  const { width, height } = useWindowDimensions();
  const query = useRecordingQuery({ params: { recordingId } });
  const [remove, { isLoading }] = useDeleteRecordingMutation();
  const [asking, setAsking] = useState(false);
  const showing = !!query.data && !isGone(query.error);
  const confirm = (): void =>
    void remove({ params: { recordingId } })
      .unwrap()
      .then(() => goBack(), toastError);
  const actions = showing && query.data?.mayDelete && (
    <IconButton onDark icon="trash-outline" label={t('delete.action')} onPress={() => setAsking(true)} />
  );

  return (
    <Screen title={t('playback.title')} dark={showing} wide={width > height} scroll={false} actions={actions}>
      <QueryView query={query}>
        {(recording) => (
          <>
            <RecordingPlayer recording={recording} />
            <DownloadButton recordingId={recordingId} />
          </>
        )}
      </QueryView>
      <ConfirmSheet
        danger
        visible={asking}
        loading={isLoading}
        title={t('delete.title')}
        message={t('delete.stored')}
        confirmLabel={t('delete.action')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
