import type { ReactElement, ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export type Caption = { label: string; hint?: string; error?: string; hideLabel?: boolean };

/** A control's label above it, and its error or hint below. */
export function Labelled({ label, hint, error, hideLabel, children }: Caption & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {!hideLabel && <Text variant="overline">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="label" color="coral">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
}
