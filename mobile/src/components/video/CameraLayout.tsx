import type { Match, StreamSettings } from '@padel/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pads } from '@/components/scoring/Pads';
import { useCourtControls } from '@/components/scoring/useCourtControls';
import { IconButton, Inline } from '@/components/ui';
import type { CameraProblem } from '@/lib/camera';
import type { ScorerView } from '@/store/scoring';
import { spacing } from '@/theme';
import { ScoreOverlay } from './ScoreOverlay';
import { Stage } from './Stage';

/** What streaming and recording are both given. While `busy`, the mode and the camera's settings stay as they are. */
export type ModeProps = {
  scorer: ScorerView;
  match: Match;
  settings: StreamSettings;
  switcher: ReactNode;
  problem: ReactNode;
  onProblem: (problem: CameraProblem) => void;
  busy: boolean;
  onBusy: (busy: boolean) => void;
};

type Props = ModeProps & { picture: ReactNode; action: ReactNode; children?: ReactNode };

/** The picture under its overlay, with small pads below it, or beside it on a phone that lies on its side. */
export function CameraLayout({ scorer, match, settings, switcher, problem, picture, action, children }: Props): ReactElement {
  const { t } = useTranslation('scoring');
  const { width, height } = useWindowDimensions();
  const { point, takeBack } = useCourtControls(scorer);
  const sideways = width > height;
  return (
    <View style={[styles.layout, sideways && styles.sideways]}>
      <Stage fill>
        {picture}
        <ScoreOverlay match={match} look={settings} />
      </Stage>
      <ScrollView style={sideways ? styles.beside : styles.below} contentContainerStyle={styles.panel}>
        {problem}
        <View style={styles.pads}>
          <Pads compact match={match} disabled={!scorer.canScore} onPoint={point} />
        </View>
        <Inline>
          <IconButton onDark large icon="arrow-undo" label={t('scorer.undo')} disabled={!scorer.canUndo} onPress={takeBack} />
          {action}
        </Inline>
        {children}
        {switcher}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.md },
  sideways: { flexDirection: 'row' },
  beside: { flexGrow: 0, width: 300 },
  below: { flexGrow: 0, maxHeight: '65%' },
  panel: { gap: spacing.md },
  pads: { height: 96 },
});
