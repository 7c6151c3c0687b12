import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

// New items arrive at the top, and would otherwise be added out of sight.
const STAY_AT_TOP = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  return <FlashList maintainVisibleContentPosition={STAY_AT_TOP} {...props} />;
}
