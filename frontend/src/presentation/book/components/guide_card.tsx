import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { isWithinLaunchGift } from '@/domain/launch_gift'
import { useCatalog, useUser } from '@/sync/hooks/use_account'
import { useActivePets, useHousehold } from '@/sync/hooks/use_household'
import { useAccountPreference } from '@/sync/hooks/use_preference'
import type { Preference } from '@/sync/storage/preference_store'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { IconButton } from '../../components/icon_button'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useBookAccess } from '../use_book_access'
import { useGuideProgress } from '../use_guide_progress'
import { GuideStepRow } from './guide_step_row'

const IS_GUIDE_DISMISSED: Preference<boolean> = { name: 'is_guide_dismissed', defaultValue: false }

/** The early user's guide. It leaves out the steps that the plan or the role does not allow. */
export function GuideCard(): ReactNode {
  const { t } = useTranslation('book')
  const navigation = useAppNavigation()
  const isEarlyUser = isWithinLaunchGift(useCatalog(), new Date(useUser().created_at))
  const [pet] = useActivePets()
  const { isOwner, canRecord } = useHousehold()
  const { canOpenBook } = useBookAccess()
  const { completedSteps } = useGuideProgress()
  const [isDismissed, setIsDismissed] = useAccountPreference(IS_GUIDE_DISMISSED)
  const dismiss = useAction(() => setIsDismissed(true))
  if (!isEarlyUser || isDismissed || !pet) return null

  const petId = pet.id
  const steps = (
    [
      {
        step: 'openBook',
        isAllowed: canOpenBook,
        open: () => navigation.navigate('Book', { petId })
      },
      {
        step: 'dressUp',
        isAllowed: isOwner,
        open: () => navigation.navigate('BookAppearance', { petId })
      },
      {
        step: 'fillStamps',
        isAllowed: canRecord,
        open: () => navigation.navigate('PetRecord', { petId, tab: 'stamps' })
      }
    ] as const
  ).filter(({ isAllowed }) => isAllowed)
  if (steps.every(({ step }) => completedSteps.includes(step))) return null

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyBold" role="heading" style={styles.title}>
          {t('guide.title')}
        </AppText>
        <IconButton
          icon={X}
          size={18}
          label={t('guide.dismiss')}
          color={colors.textSecondary}
          onPress={dismiss.run}
        />
      </View>
      {steps.map(({ step, open }, index) => (
        <GuideStepRow
          key={step}
          step={step}
          number={index + 1}
          isCompleted={completedSteps.includes(step)}
          onPress={open}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 }
})
