import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated'

import { getDoseStatus } from '@/domain/dose_status'
import type { Dose } from '@/domain/records'
import { colors, radius, spacing, tones } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { useNow } from '../../components/use_now'
import { useDoseText } from '../use_dose_text'
import type { Freshness } from '../use_freshness'

const APPEARANCES = {
  given: { ...tones.success, Icon: Check },
  skipped: { ...tones.warning, Icon: SkipForward },
  missed: { ...tones.danger, Icon: CircleAlert },
  pending: { ...tones.primary, Icon: Clock },
  stale: { ...tones.warning, Icon: CloudOff }
}

interface DoseStatusPanelProps {
  dose: Dose
  freshness: Freshness
}

/** Says that nobody has recorded a dose only after the server has confirmed it. */
export function DoseStatusPanel({ dose, freshness }: DoseStatusPanelProps): ReactNode {
  const { t } = useTranslation('treatments')
  const status = getDoseStatus(dose, useNow())
  const { describeStatus } = useDoseText()
  const isOpen = status === 'pending' || status === 'missed'
  const isUnverified = isOpen && freshness === 'stale'
  const { color, tint, Icon } = APPEARANCES[isUnverified ? 'stale' : status]

  return (
    <LayoutAnimationConfig skipEntering>
      <View accessible aria-live="polite" style={[styles.panel, { backgroundColor: tint }]}>
        <Animated.View
          key={status}
          entering={ZoomIn}
          style={[styles.icon, { backgroundColor: color }]}
        >
          <Icon color={colors.onPrimary} size={30} strokeWidth={2.5} />
        </Animated.View>
        <AppText variant="title" color={color} align="center">
          {t(isUnverified ? 'status.unverified' : `status.${status}`)}
        </AppText>
        <AppText color={color} align="center">
          {isOpen ? t(`freshness.${freshness}`) : describeStatus(dose, status)}
        </AppText>
      </View>
    </LayoutAnimationConfig>
  )
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill
  }
})
