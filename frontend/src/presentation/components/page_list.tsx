import { FlashList } from '@shopify/flash-list'
import { useContext, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { PageBottomPaddingContext } from './page_padding_context'
import { useRefreshControl } from './use_refresh_control'

interface PageListProps<Item> {
  items: readonly Item[]
  renderItem: (item: Item) => ReactNode
  getKey: (item: Item) => string
  /** Names an item's layout, so that the list recycles only views of the same layout. */
  getItemType?: (item: Item) => string
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactElement
  onRefresh?: () => Promise<unknown>
  onEndReached?: () => void
  onScroll?: (offset: number) => void
}

/** A virtualized list with a page's padding, for a Page whose `body` is `fixed`. */
export function PageList<Item>({
  items,
  renderItem,
  getKey,
  getItemType,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  onScroll
}: PageListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh)
  const paddingBottom = useContext(PageBottomPaddingContext)

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      keyExtractor={getKey}
      getItemType={getItemType}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={empty ? <View style={styles.empty}>{empty}</View> : null}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first visible row, which hides a record inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom }}
    />
  )
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
  empty: { paddingHorizontal: spacing.lg },
  block: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md }
})
