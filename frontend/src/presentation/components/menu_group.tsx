import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Card } from './card'

interface MenuGroupProps {
  title?: string
  children: ReactNode
}

export function MenuGroup({ title, children }: MenuGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.group}>
      {!!title && (
        <AppText variant="label" role="heading" color={colors.textSecondary} style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginLeft: spacing.xs },
  card: { paddingVertical: spacing.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.neutralTint }
})
