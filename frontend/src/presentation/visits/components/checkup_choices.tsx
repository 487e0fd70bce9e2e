import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { VisitWithCheckup } from '@/domain/checkups'
import { useFormatters } from '@/i18n/use_formatters'

import { Card } from '../../components/card'
import { Checkbox } from '../../components/checkbox'
import { Field } from '../../components/form/field'
import { useFormField } from '../../components/form/use_form_field'

interface CheckupChoicesProps {
  checkups: VisitWithCheckup[]
}

/** Offers to complete open check-ups with the visit that is being logged. */
export function CheckupChoices({ checkups }: CheckupChoicesProps): ReactNode {
  const { t } = useTranslation('visits')
  const { formatDate } = useFormatters()
  const { value: completedIds, setValue } = useFormField<string[]>('completed_visit_ids')
  if (checkups.length === 0) return null

  return (
    <Card variant="tinted">
      <Field label={t('checkup.question')} hint={t('checkup.questionHint')}>
        {checkups.map(({ id, reason, next_on }) => (
          <Checkbox
            key={id}
            label={t('checkup.choice', { reason, date: formatDate(next_on) })}
            isChecked={completedIds.includes(id)}
            onChange={(isChecked) =>
              setValue(
                isChecked ? [...completedIds, id] : completedIds.filter((other) => other !== id)
              )
            }
          />
        ))}
      </Field>
    </Card>
  )
}
