import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, Text, toast, toastError } from '@/components/ui';
import { request } from '@/lib/http';
import { serverUrl } from '@/lib/server';

const POLL_MS = 2000;

/** The file may be gigabytes, so the browser's own download takes it, on a phone too. */
function download(url: string): void {
  if (Platform.OS === 'web') location.assign(url);
  else void Linking.openURL(url);
}

export function DownloadButton({ recordingId }: { recordingId: string }): ReactElement {
  const { t } = useTranslation('video');
  const [waiting, setWaiting] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    let wanted = true;
    const ask = async (): Promise<void> => {
      const { url, burnedIn } = await request('POST /recordings/:recordingId/download', { params: { recordingId } });
      if (!wanted) return;
      if (!url) return new Promise((resolve) => setTimeout(resolve, POLL_MS)).then(ask);
      if (!burnedIn) toast(t('playback.withoutScore'));
      download(serverUrl(url));
    };
    void ask()
      .catch(toastError)
      .finally(() => setWaiting(false));
    return () => void (wanted = false);
  }, [waiting, recordingId, t]);
  return (
    <>
      {waiting && (
        <Text variant="caption" color="onGreen" center>
          {t('playback.preparing')}
        </Text>
      )}
      <Button variant="lime" icon="download-outline" label={t('playback.download')} loading={waiting} onPress={() => setWaiting(true)} />
    </>
  );
}
