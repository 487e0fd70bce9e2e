import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useContext, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BAR_MAXIMUM_FONT_SCALE, colors, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { IconButton } from './icon_button'
import { PageNoticeContext } from './page_notice_context'
import { useHasLargeText } from './use_scaled_width'

export interface HeaderAction {
  icon: LucideIcon
  label: string
  onPress: () => void
}

export interface PageHeaderProps {
  title?: string
  /** `none` is for a tab's root page, whose title is large and left-aligned. */
  leading?: 'back' | 'close' | 'none'
  onLeadingPress?: () => void
  actions?: readonly HeaderAction[]
  /** Shown on the header's colour, below the title. */
  headerContent?: ReactNode
}

export function PageHeader({
  title,
  leading = 'back',
  onLeadingPress,
  actions = [],
  headerContent
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const notice = useContext(PageNoticeContext)
  const hasLargeText = useHasLargeText()
  const isRoot = leading === 'none'
  // Beside several actions a centred title has no room, so it starts at the leading button.
  const isCentered = !isRoot && actions.length <= 1
  // Equal widths on both sides keep the title centred.
  const sideStyle = isCentered && { width: MINIMUM_TOUCH_SIZE }

  return (
    <View>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={[styles.bar, isRoot && styles.rootBar]}>
          {!isRoot && (
            <View style={[styles.leading, sideStyle]}>
              <IconButton
                icon={leading === 'close' ? X : ChevronLeft}
                size={26}
                label={t(`actions.${leading}`)}
                color={colors.onPrimary}
                onPress={onLeadingPress ?? (() => navigation.goBack())}
              />
            </View>
          )}
          <View style={styles.title}>
            {!!title && (
              <AppText
                role="heading"
                variant={isRoot ? 'title' : 'section'}
                color={colors.onPrimary}
                align={isCentered ? 'center' : 'left'}
                numberOfLines={hasLargeText ? 4 : 2}
                maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
              >
                {title}
              </AppText>
            )}
          </View>
          <View style={[styles.actions, sideStyle]}>
            {actions.map((action) => (
              <IconButton key={action.label} {...action} color={colors.onPrimary} />
            ))}
          </View>
        </View>
        {!!headerContent && <View style={styles.content}>{headerContent}</View>}
      </View>
      {notice}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, padding: spacing.xs },
  rootBar: { minHeight: 64, paddingLeft: spacing.lg },
  leading: { flexShrink: 1, minWidth: MINIMUM_TOUCH_SIZE },
  title: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }
})
