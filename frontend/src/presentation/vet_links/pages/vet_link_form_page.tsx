import { useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import type { RecordScope } from '@/domain/record_scopes'
import { useFormatters } from '@/i18n/use_formatters'
import { usePet, usePets } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { Banner } from '../../components/banner'
import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createOptionalNameRule } from '../../components/form/form_rules'
import { TextField } from '../../components/form/text_field'
import { useConfirm } from '../../components/use_confirm'
import type { PageProps } from '../../navigation/screen_definition'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { PetHeading } from '../../records/components/pet_heading'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { DaysField } from '../components/days_field'
import { ScopeField } from '../components/scope_field'
import { useVetLinkActions, useVetLinks } from '../use_vet_links'

interface VetLinkFormValues {
  scope: RecordScope
  days: number
  recipient_name: string
}

const VALIDATION_SCHEMA = object({ recipient_name: createOptionalNameRule() })
const INITIAL_VALUES: VetLinkFormValues = { scope: 'card', days: 7, recipient_name: '' }

export function VetLinkFormPage({ route, navigation }: PageProps<'VetLinkForm'>): ReactNode {
  const { petId } = route.params
  const { t } = useTranslation('vet_links')
  const { formatList } = useFormatters()
  const confirm = useConfirm()
  const pet = usePet(petId)
  const pets = usePets()
  const plan = usePlan()
  const { promptForError } = useUpgradePrompt()
  const { data: links = [] } = useVetLinks()
  const { createLink, revokeLink } = useVetLinkActions()
  const linkIdRef = useRef('')

  // The list is newest first. After a downgrade, more than one link can be over the limit.
  const replacedLinks = plan.is_vet_link_limit_per_pet ? [] : links.slice(plan.limits.vet_links - 1)
  const replacedPets = pets.filter(({ id }) => replacedLinks.some((link) => link.pet_id === id))
  const replacementMessage = t('replace.message', {
    count: replacedLinks.length,
    names: formatList(replacedPets.map(({ name }) => name))
  })

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t('replace.title', { count: replacedLinks.length }),
      message: replacementMessage,
      confirmLabel: t('replace.confirm'),
      isDestructive: true
    })
  }

  async function saveLink(values: VetLinkFormValues): Promise<void | false> {
    if (replacedLinks.length > 0 && !(await confirmReplacement())) return false
    try {
      for (const link of replacedLinks) await revokeLink(link.id)
      linkIdRef.current = (await createLink({ ...values, pet_id: petId })).id
    } catch (error) {
      if (await promptForError(error)) return false
      throw error
    }
  }

  if (!pet) return <MissingRecordPage />
  return (
    <FormPage
      title={t('form.title')}
      submitLabel={t('form.submit')}
      initialValues={INITIAL_VALUES}
      validationSchema={VALIDATION_SCHEMA}
      onSubmit={saveLink}
      onSaved={() => navigation.replace('VetLink', { petId, linkId: linkIdRef.current })}
    >
      {({ isSubmitting }) => (
        <>
          <PetHeading pet={pet} />
          {replacedLinks.length > 0 && !isSubmitting && (
            <Banner tone="warning" message={replacementMessage} />
          )}
          <FormCard>
            <ScopeField />
            <DaysField />
            <TextField
              name="recipient_name"
              label={t('form.recipient')}
              placeholder={t('form.recipientPlaceholder')}
              hint={t('form.recipientHint')}
              autoCapitalize="words"
            />
          </FormCard>
        </>
      )}
    </FormPage>
  )
}
