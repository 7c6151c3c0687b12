import type { OverlayLook } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Scored } from '@/components/scoring/format';
import { IconButton, Text } from '@/components/ui';
import { errorText } from '@/lib/errors';
import { useOnAir, useWatching, type StreamSource } from '@/store/video-live';
import { spacing } from '@/theme';
import { MediaView } from './MediaView';
import { ScoreOverlay } from './ScoreOverlay';
import { Stage } from './Stage';

type Props = { source: StreamSource; match: Scored };

function Picture({ source, match, look }: Props & { look: OverlayLook }): ReactElement {
  const { t } = useTranslation('video');
  const { media, error } = useWatching(source);
  // Browsers start a video by themselves only if it is silent.
  const [sound, setSound] = useState(false);
  return (
    <Stage>
      {media ? (
        <MediaView stream={media} sound={sound} label={t('viewer.video')} />
      ) : (
        <Text color="onGreen" center>
          {error ? errorText(error) : t('viewer.connecting')}
        </Text>
      )}
      <ScoreOverlay match={match} look={look} />
      {!!media?.getAudioTracks().length && (
        <View style={[styles.sound, styles[look.overlayPosition]]}>
          <IconButton icon="volume-medium-outline" label={t('settings.audio')} selected={sound} onPress={() => setSound(!sound)} />
        </View>
      )}
    </Stage>
  );
}

/** The match's stream under the overlay, and nothing while nobody streams. */
export function LiveVideo(props: Props): ReactElement | null {
  const stream = useOnAir(props.source);
  return stream && <Picture key={stream.id} {...props} look={stream.look} />;
}

const styles = StyleSheet.create({
  sound: { position: 'absolute', right: spacing.sm },
  top: { bottom: spacing.sm },
  bottom: { top: spacing.sm },
});
