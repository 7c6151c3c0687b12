import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** FlashList reuses its cells out of order, and in a browser the keyboard and screen readers follow the order of the cells. */
export function VirtualList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList tabIndex={0} initialNumToRender={15} windowSize={7} {...props} />;
}
