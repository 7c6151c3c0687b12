import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Text } from './Text';

type Props = { icon: IconName; title: string; message?: string; action?: Action; tone?: Tone };

export function EmptyState({ icon, title, message, action, tone }: Props): ReactElement {
  return (
    <Column center gap="sm" style={styles.empty}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Text variant="section" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  action: { marginTop: spacing.sm },
});
