import Clock from 'lucide-react-native/icons/clock'
import Pill from 'lucide-react-native/icons/pill'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getDoseStatus, isEarly, type DoseEntry } from '@/domain/dose_status'
import type { Pet } from '@/domain/records'

import { ActionSheet } from '../../components/action_sheet'
import { Button } from '../../components/button'
import { useNow } from '../../components/use_now'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { getDoseParams } from '../use_dose'
import { useDoseText } from '../use_dose_text'
import { useGiveDose } from '../use_give_dose'

interface GiveButtonProps {
  entry: DoseEntry
  pet: Pet
}

/** Gives a pending dose in one tap. For a missed dose it first asks what happened. */
export function GiveButton({ entry: { dose, treatment }, pet }: GiveButtonProps): ReactNode {
  const { t } = useTranslation('treatments')
  const navigation = useAppNavigation()
  const now = useNow()
  const { describeMoment } = useDoseText()
  const give = useAction(useGiveDose())
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isMissed = getDoseStatus(dose, now) === 'missed'
  const names = { medicine: treatment.medicine, pet: pet.name }

  return (
    <>
      <Button
        size="small"
        variant={isEarly(dose, now) ? 'outline' : 'primary'}
        label={t('give.action')}
        accessibilityLabel={t('give.label', { ...names, moment: describeMoment(dose.due_at) })}
        isLoading={give.isRunning}
        onPress={() => (isMissed ? setIsSheetOpen(true) : give.run(dose))}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('dose.title', names)}
        actions={[
          {
            icon: Pill,
            tone: 'medicine',
            label: t('give.now'),
            description: t('give.nowDescription'),
            onPress: () => give.run(dose)
          },
          {
            icon: Clock,
            label: t('late.action'),
            description: t('late.description'),
            onPress: () => navigation.navigate('LateDose', getDoseParams(dose))
          },
          {
            icon: SkipForward,
            tone: 'warning',
            label: t('skip.action'),
            description: t('skip.description'),
            onPress: () => navigation.navigate('SkipDose', getDoseParams(dose))
          }
        ]}
      />
    </>
  )
}
