import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters, useLanguage } from '@/i18n/use_formatters'
import { useAccount, useSyncNow } from '@/sync/hooks/use_account'
import { useHousehold, usePets } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'
import { useApi, useIsOffline } from '@/sync/hooks/use_runtime'
import { colors } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { MenuGroup } from '../../components/menu_group'
import { Page } from '../../components/page'
import { useConfirm } from '../../components/use_confirm'
import { useSnackbar } from '../../components/use_snackbar'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { PetChoiceRow } from '../components/pet_choice_row'
import { useTreatedPetIds } from '../use_treated_pet_ids'

export function PetSelectionPage({ navigation }: PageProps<'PetSelection'>): ReactNode {
  const { t } = useTranslation(['plans', 'common'])
  const { formatList } = useFormatters()
  const language = useLanguage()
  const api = useApi()
  const { engine } = useAccount()
  const syncNow = useSyncNow()
  const isOffline = useIsOffline()
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const { household } = useHousehold()
  const plan = usePlan()
  const limit = plan.limits.active_pets
  const pets = usePets().filter((pet) => pet.active || pet.is_deactivated_by_plan)
  const treatedIds = useTreatedPetIds(pets)
  // Only the pets that the owner touched, so that the others follow the server.
  const [choices, setChoices] = useState<Record<string, boolean>>({})
  const selectedIds = pets.filter((pet) => choices[pet.id] ?? pet.active).map(({ id }) => id)
  const excessCount = selectedIds.length - limit

  async function confirmStoppedReminders(): Promise<boolean> {
    const names = pets
      .filter(({ id, active }) => active && treatedIds.has(id) && !selectedIds.includes(id))
      .map(({ name }) => name)
    if (names.length === 0) return true
    return confirm({
      title: t('selection.warningTitle'),
      message: t('selection.warningMessage', { count: names.length, names: formatList(names) }),
      confirmLabel: t('selection.warningConfirm'),
      isDestructive: true
    })
  }

  const save = useAction(async () => {
    if (!(await confirmStoppedReminders())) return
    // A queued edit of a pet would be refused once that pet is read-only.
    await engine.sender.sendReadyEdits()
    await api.request('post', '/households/{id}/active-pets', {
      path: { id: household.id },
      body: { pet_ids: selectedIds }
    })
    await syncNow()
    showSnackbar({ message: t('selection.saved') })
    navigation.goBack()
  })

  function describeSelection(): string {
    if (isOffline) return t('selection.offline')
    if (excessCount > 0) return t('selection.excess', { count: excessCount })
    return t('selection.count', { used: selectedIds.length, limit })
  }

  return (
    <Page
      title={t('selection.title')}
      footer={
        <>
          <AppText
            variant="captionMedium"
            align="center"
            aria-live="polite"
            color={excessCount > 0 ? colors.danger : colors.textSecondary}
          >
            {describeSelection()}
          </AppText>
          <Button
            label={t('selection.save')}
            isLoading={save.isRunning}
            isDisabled={isOffline || excessCount > 0 || selectedIds.length === 0}
            onPress={save.run}
          />
        </>
      }
    >
      <AppText variant="section" role="heading">
        {t('selection.heading')}
      </AppText>
      <AppText color={colors.textSecondary}>
        {t('selection.explanation', { plan: plan.name[language], limit })}
      </AppText>
      <MenuGroup>
        {pets.map((pet) => (
          <PetChoiceRow
            key={pet.id}
            pet={pet}
            isTreated={treatedIds.has(pet.id)}
            isSelected={selectedIds.includes(pet.id)}
            onToggle={() => setChoices({ ...choices, [pet.id]: !selectedIds.includes(pet.id) })}
          />
        ))}
      </MenuGroup>
      <Button
        variant="text"
        label={t('common:actions.seePlans')}
        onPress={() => navigation.navigate('Plan', undefined, { pop: true })}
      />
    </Page>
  )
}
