import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { fonts } from '@/theme';

/** Sits on the corner of its parent, whose name should say the count too. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <Badge aria-hidden size={20} style={styles.badge}>
      {count > 99 ? '99+' : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, fontFamily: fonts.bodyStrong, fontSize: 11 },
});
