import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '@/theme';
import { Card } from './Card';

export function RowDivider(): ReactElement {
  return <Divider bold style={styles.divider} />;
}

/** A card of rows with a line between them. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.lg },
});
