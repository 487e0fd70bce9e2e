import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'

import { Card } from './card'
import { Skeleton } from './skeleton'

interface SkeletonListProps {
  rowCount?: number
}

export function SkeletonList({ rowCount = 3 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={radius.row} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.row },
  lines: { flex: 1, gap: spacing.sm }
})
