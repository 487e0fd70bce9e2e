import type { ReactElement, ReactNode, Ref } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { FAB_CLEARANCE } from './fab'
import { PageFooter } from './page_footer'
import { PageHeader, type PageHeaderProps } from './page_header'
import { PageBottomPaddingContext } from './page_padding_context'
import { useBottomInset } from './use_bottom_inset'
import { usePublishBodyTop } from './use_focused_body_top'
import { useRefreshControl } from './use_refresh_control'

interface PageProps extends PageHeaderProps {
  children: ReactNode
  /** Replaces the PageHeader. */
  header?: ReactNode
  /** Stays fixed between the header and the body. */
  subheader?: ReactNode
  /** `fixed` leaves scrolling and padding to `children`, such as a PageList. */
  body?: 'scroll' | 'fixed'
  onRefresh?: () => Promise<unknown>
  footer?: ReactNode
  fab?: ReactNode
  scrollViewRef?: Ref<ScrollView>
  testID?: string
}

export function Page({
  children,
  header,
  subheader,
  body = 'scroll',
  onRefresh,
  footer,
  fab,
  scrollViewRef,
  testID,
  ...headerProps
}: PageProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh)
  const bottomInset = useBottomInset()
  const publishBodyTop = usePublishBodyTop()
  const uncoveredInset = footer ? 0 : bottomInset
  const paddingBottom = uncoveredInset + (fab ? FAB_CLEARANCE : spacing.lg)

  return (
    // The keyboard covers the bottom inset, so the offset removes that inset from the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      testID={testID}
      style={styles.page}
    >
      {header === undefined ? <PageHeader {...headerProps} /> : header}
      {subheader}
      <View testID="page-body" onLayout={publishBodyTop} style={styles.body}>
        {body === 'scroll' ? (
          <ScrollView
            ref={scrollViewRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          <PageBottomPaddingContext value={paddingBottom}>{children}</PageBottomPaddingContext>
        )}
        {!!fab && <View style={[styles.fabLayer, { bottom: uncoveredInset }]}>{fab}</View>}
      </View>
      {!!footer && <PageFooter>{footer}</PageFooter>}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  fabLayer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' }
})
