import type { Match } from '@padel/contract';
import { lightFormat } from 'date-fns/lightFormat';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button, ErrorNotice, Inline, Screen, useTask } from '@/components/ui';
import { choosePhoto, type PhotoSource } from '@/lib/resultPhoto';
import { sharePicture } from '@/lib/sharePicture';
import { ResultPicture } from './ResultPicture';

export function PhotoComposer({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('health');
  const picture = useRef<View>(null);
  const [photo, setPhoto] = useState<string | null>(null);
  const choose = useTask(async (source: PhotoSource) => setPhoto((await choosePhoto(source)) ?? photo));
  const share = useTask((view: View) => sharePicture(view, `padel-${lightFormat(match.startedAt, 'yyyy-MM-dd')}`));

  const onShare = (): void => void (picture.current && share.run(picture.current));
  const footer = <Button grow icon="share-outline" label={t('photo.share')} loading={share.busy} onPress={onShare} />;
  return (
    <Screen title={t('photo.title')} footer={footer} offlineNotice={false}>
      <ErrorNotice error={choose.error ?? share.error} />
      <ResultPicture ref={picture} match={match} photo={photo} />
      <Inline>
        <Button grow small variant="outline" icon="camera-outline" label={t('photo.take')} onPress={() => void choose.run('camera')} />
        <Button grow small variant="outline" icon="image-outline" label={t('photo.pick')} onPress={() => void choose.run('library')} />
      </Inline>
    </Screen>
  );
}
