import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '@/lib/errors';
import { itemsOf, type Pages } from '@/store/api';
import { colors, radius, spacing } from '@/theme';
import { Column } from './Layout';
import { Notice } from './Notice';
import { QueryView, usableData, type QueryState } from './QueryView';
import { RowDivider } from './Rows';
import { Spinner } from './Spinner';
import { VirtualList } from './VirtualList';

type PagedQuery<Item> = QueryState<Pages<Item>> & { hasNextPage?: boolean; isFetchingNextPage?: boolean; fetchNextPage: () => unknown };

type Props<Item> = {
  /** A `paged` endpoint's hook result. Further pages load while the player scrolls. */
  query?: PagedQuery<Item>;
  /** Shown in place of the query's own items, or without a query. */
  items?: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyOf: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Draws the items as the rows of one card. */
  grouped?: boolean;
};

/** A virtualised list. It scrolls by itself, so its `Screen` or `Sheet` takes `scroll={false}`. */
export function List<Item>({ query, items, renderItem, keyOf, header, footer, empty, grouped }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const shown = items ?? itemsOf(query && usableData(query));
  const loadMore = (): void => {
    if (query?.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  const stalled = !!query?.error && query.hasNextPage && !query.isFetching && shown.length > 0;

  const frame = (item: Item, index: number): ReactElement =>
    grouped ? (
      <View style={[styles.row, index === 0 && styles.first, index === shown.length - 1 && styles.last]}>
        {index > 0 && <RowDivider />}
        {renderItem(item, index)}
      </View>
    ) : (
      <View style={styles.spaced}>{renderItem(item, index)}</View>
    );

  return (
    <View style={styles.bleed}>
      <VirtualList
        data={shown}
        renderItem={({ item, index }) => frame(item, index)}
        keyExtractor={keyOf}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
        ListEmptyComponent={query ? <QueryView query={query}>{() => empty}</QueryView> : <>{empty}</>}
        ListFooterComponent={
          <Column style={styles.footer}>
            {query?.isFetchingNextPage && <Spinner />}
            {stalled && <Notice tone="neutral" text={errorText(query.error)} action={{ label: t('retry'), onPress: loadMore }} />}
            {footer}
          </Column>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches the screen's edges, so that the cards' shadows are not cut off.
  bleed: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  spaced: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
  row: { overflow: 'hidden', backgroundColor: colors.card, borderColor: colors.line, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
