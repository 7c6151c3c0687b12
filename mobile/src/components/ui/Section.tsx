import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import type { Action } from './Button';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { title: string; action?: Action; trailing?: ReactNode; children?: ReactNode };

export function Section({ title, action, trailing, children }: Props): ReactElement {
  return (
    <Column style={styles.section}>
      <Inline spread>
        <Text variant="section" heading={2} style={styles.title}>
          {title}
        </Text>
        {trailing}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color="green">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
  // The target keeps its full height without making the heading taller.
  action: { minHeight: sizes.touch, minWidth: sizes.touch, marginVertical: -11, alignItems: 'flex-end', justifyContent: 'center' },
});
