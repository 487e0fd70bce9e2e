import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toBodyConditionScore } from '@/domain/body_condition'
import type { Species } from '@/domain/records'

import { Field } from '../../components/form/field'
import { PickerInput } from '../../components/form/picker_input'
import { useFormField } from '../../components/form/use_form_field'
import { useScoreText } from '../use_score_text'
import { BodyConditionSheet } from './body_condition_sheet'

interface BodyConditionFieldProps {
  species: Species
}

export function BodyConditionField({ species }: BodyConditionFieldProps): ReactNode {
  const { t } = useTranslation('weights')
  const { value, setValue, error, anchorRef } = useFormField<number | null>('bcs')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const getScoreText = useScoreText(species)
  const score = toBodyConditionScore(value)
  const scoreText = score && getScoreText(score)

  return (
    <Field
      ref={anchorRef}
      label={t('condition.title')}
      hint={scoreText?.description ?? t('condition.hint')}
      error={error}
    >
      <PickerInput
        label={t('condition.title')}
        text={scoreText?.summary}
        placeholder={t('condition.placeholder')}
        icon={ChevronDown}
        isInvalid={!!error}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => setValue(null)}
      />
      <BodyConditionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        species={species}
        value={score}
        onChange={setValue}
      />
    </Field>
  )
}
