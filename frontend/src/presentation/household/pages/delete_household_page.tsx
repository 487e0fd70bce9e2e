import FileText from 'lucide-react-native/icons/file-text'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Users from 'lucide-react-native/icons/users'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { normalizeText } from '@/domain/search_text'
import { useFormatters } from '@/i18n/use_formatters'
import { useRecords } from '@/sync/hooks/use_records'
import { useApi } from '@/sync/hooks/use_runtime'

import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { TextInputField } from '../../components/form/text_input_field'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Page } from '../../components/page'
import { useHasLargeText } from '../../components/use_scaled_width'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { OnlineOnlyBanner } from '../components/online_only_banner'
import { useExitHousehold } from '../use_exit_household'
import { useHouseholdAccess } from '../use_household_access'
import { NoAccessPage } from './no_access_page'

export function DeleteHouseholdPage({ route }: PageProps<'DeleteHousehold'>): ReactNode {
  const { householdId } = route.params
  const { t } = useTranslation('household')
  const { formatList } = useFormatters()
  const api = useApi()
  const access = useHouseholdAccess(householdId)
  const { rows: pets } = useRecords('pets', { householdId })
  const { rows: members } = useRecords('memberships', { householdId })
  const { unsentEditsWarning, exitHousehold } = useExitHousehold(householdId)
  const [typedWord, setTypedWord] = useState('')
  const [error, setError] = useState<string>()
  const hasLargeText = useHasLargeText()
  const word = t('deletion.word')

  const deletion = useAction(async (name: string) => {
    if (normalizeText(typedWord) !== normalizeText(word)) {
      return setError(t('deletion.wrongWord', { word }))
    }
    await exitHousehold({
      sendRequest: () => api.request('delete', '/households/{id}', { path: { id: householdId } }),
      successMessage: t('deletion.done', { name }),
      screenCount: 2
    })
  })

  if (!access) return <NoAccessPage reason="householdGone" />
  const { household, membership } = access
  const otherNames = members.filter(({ id }) => id !== membership.id).map((row) => row.display_name)

  // With large text, a fixed footer this tall would not fit above the keyboard.
  const confirmation = (
    <>
      <TextInputField
        label={t('deletion.typeWord', { word })}
        value={typedWord}
        onChangeText={(text) => {
          setTypedWord(text)
          setError(undefined)
        }}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        variant="danger"
        icon={Trash2}
        label={t('deletion.confirm')}
        isLoading={deletion.isRunning}
        onPress={() => deletion.run(household.name)}
      />
    </>
  )

  return (
    <Page title={t('deletion.title')} footer={!hasLargeText && confirmation}>
      <OnlineOnlyBanner />
      <Banner
        tone="danger"
        title={t('deletion.warningTitle', { name: household.name })}
        message={t('deletion.warningMessage')}
      />
      {unsentEditsWarning !== null && <Banner tone="warning" message={unsentEditsWarning} />}
      <MenuGroup title={t('deletion.lossTitle')}>
        {pets.length > 0 && (
          <MenuRow
            icon={PawPrint}
            title={t('deletion.pets', { count: pets.length })}
            subtitle={formatList(pets.map((pet) => pet.name))}
          />
        )}
        <MenuRow icon={FileText} title={t('deletion.files')} />
        {otherNames.length > 0 && (
          <MenuRow
            icon={Users}
            title={t('deletion.members', { count: otherNames.length })}
            subtitle={formatList(otherNames)}
          />
        )}
      </MenuGroup>
      {household.plan !== 'free' && <Banner tone="warning" message={t('exit.subscription')} />}
      {hasLargeText && confirmation}
    </Page>
  )
}
