import type { LiveMatch } from '@padel/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { grounds, Icon, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { keepAwake } from '@/lib/keepAwake';
import { radius, spacing, tones } from '@/theme';
import { Announcer } from './Announcer';
import { boardSizes } from './boardSizes';
import { rulesText, type Scored } from './format';
import { MomentBanner } from './MomentBanner';
import { Pads } from './Pads';
import { Scoreboard } from './Scoreboard';
import { Standings } from './Standings';

type Watched = Scored & Pick<LiveMatch, 'state' | 'lastContactAt'>;

/** A scorer reports every 20 s, so after this long the score may be behind the court. */
const QUIET_MS = 60_000;
const TICK_MS = 10_000;

function StatusLine({ match, cutOff, scale }: { match: Watched; cutOff: boolean; scale: number }): ReactElement {
  const { t } = useTranslation('scoring');
  const dates = useDates();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const { state, lastContactAt } = match;
  const over = state === 'finished' || state === 'abandoned';
  const quiet = now - Date.parse(lastContactAt) > QUIET_MS;
  const status = over ? state : cutOff ? 'reconnecting' : quiet ? 'quiet' : 'live';
  const tone = over ? tones.glass : status === 'live' ? tones.lime : tones.gold;
  const time = dates.date(lastContactAt) === dates.date(now) ? dates.time(lastContactAt) : dates.dayAndTime(lastContactAt, now);
  const { caption, box } = boardSizes(scale);
  const pill = {
    ...box,
    gap: spacing.xs * scale,
    paddingHorizontal: spacing.md * scale,
    paddingVertical: 3 * scale,
    borderRadius: radius.pill,
  };
  return (
    <View style={styles.status}>
      <View testID="live-status" style={[styles.pill, pill, grounds[tone.ground]]}>
        {status === 'live' && <Icon name="ellipse" size={8 * scale} color={tone.text} />}
        <Text variant="strong" color={tone.text} style={caption}>
          {t(`viewer.${status}`)}
        </Text>
      </View>
      <Text color="onGreen" style={caption}>
        {t('viewer.lastUpdated', { time })}
      </Text>
    </View>
  );
}

/** A read-only match that grows with the window, from a phone to a club's TV. `children` go above the score. */
export function LiveBoard({ match, cutOff, children }: { match: Watched; cutOff: boolean; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('scoring');
  const { width, height } = useWindowDimensions();
  const { americano, decided } = match.score;
  const running = match.state === 'live';
  const upright = height > width;
  const scale = Math.max(1, Math.min(width / 400, height / (americano ? 300 : 230)));
  const smallScale = Math.max(1, scale / 2);
  const spaced = { gap: spacing.md * smallScale, paddingHorizontal: spacing.sm * (scale - 1) };
  const showsPads = upright && running && !decided;

  useEffect(() => (running ? keepAwake() : undefined), [running]);

  return (
    <View style={[styles.board, !upright && styles.centred, spaced]}>
      <StatusLine match={match} cutOff={cutOff} scale={smallScale} />
      {children}
      {!(americano && (decided || showsPads)) && <Scoreboard match={match} points={!showsPads} dark scale={scale} />}
      <Standings match={match} dark scale={Math.max(1, scale * 0.8)} />
      {(running || decided) && <MomentBanner match={match} dark scale={Math.max(1, scale * 0.75)} />}
      {showsPads && (
        <View style={styles.figures}>
          <Pads match={match} />
        </View>
      )}
      <Text color="onGreen" center style={boardSizes(smallScale).caption}>
        {rulesText(match, t)}
      </Text>
      <Announcer match={match} />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  pill: { flexDirection: 'row', alignItems: 'center' },
  figures: { flexGrow: 1, minHeight: 200, maxHeight: 420 },
});
