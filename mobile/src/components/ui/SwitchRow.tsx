import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';
import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'label' | 'icon' | 'detail' | 'disabled'> & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so the toggle is only a picture of its state. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const toggle = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
  return <Row {...row} role="switch" checked={value} onPress={() => onChange(!value)} trailing={toggle} />;
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchOff },
  on: { alignItems: 'flex-end', backgroundColor: colors.green },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white },
});
