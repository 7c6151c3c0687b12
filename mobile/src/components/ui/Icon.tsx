import type { ComponentProps, ReactElement } from 'react';
import { colors, type ColorName } from '@/theme';
import { Glyph } from './Glyph';

export type IconName = ComponentProps<typeof Glyph>['name'];

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: { name: IconName; size?: number; color?: ColorName }): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} />;
}
