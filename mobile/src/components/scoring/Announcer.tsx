import type { Team } from '@padel/rules';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { speak } from '@/lib/speech';
import { callScore } from './call';
import type { Scored } from './format';

/** Tells screen readers each new score, and with `aloud` the whole court. */
export function Announcer({ match, lastPoint, aloud }: { match: Scored; lastPoint?: Team; aloud?: boolean }): ReactElement {
  const { t, i18n } = useTranslation('scoring');
  const call = callScore(match, t, lastPoint);
  const announced = useRef(call);

  const announce = useEffectEvent((text: string) => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    if (aloud) speak(text, i18n.language);
  });
  useEffect(() => {
    if (announced.current !== call) announce(call);
    announced.current = call;
  }, [call]);

  return (
    <Text aria-live="polite" testID="call" style={styles.unseen}>
      {call}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01 },
});
