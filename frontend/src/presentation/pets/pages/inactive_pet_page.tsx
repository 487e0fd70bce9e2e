import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { PetPhoto } from '../../records/components/pet_photo'
import { usePetLifecycle } from '../use_pet_lifecycle'

interface InactivePetPageProps {
  pet: Pet
}

/** Takes the place of the edit form, because an inactive pet's details cannot be changed. */
export function InactivePetPage({ pet }: InactivePetPageProps): ReactElement {
  const { t } = useTranslation('pets')
  const navigation = useAppNavigation()
  const { archivePet, reactivatePet, deletePet } = usePetLifecycle(pet)
  const reactivate = useAction(async () => {
    if (await reactivatePet()) navigation.goBack()
  })
  const archive = useAction(async () => {
    if (await archivePet()) navigation.goBack()
  })
  const remove = useAction(async () => {
    if (await deletePet()) navigation.popTo('Tabs')
  })

  return (
    <Page
      title={t('form.editTitle')}
      leading="close"
      footer={
        <>
          <Button icon={ArchiveRestore} label={t('reactivate.action')} onPress={reactivate.run} />
          {pet.is_deactivated_by_plan && (
            <Button
              variant="outline"
              icon={Archive}
              label={t('archive.action')}
              onPress={archive.run}
            />
          )}
          <Button
            variant="dangerText"
            icon={Trash2}
            label={t('delete.action')}
            onPress={remove.run}
          />
        </>
      }
    >
      <View style={styles.notice}>
        <PetPhoto pet={pet} size={120} hasRing />
        <AppText variant="section" role="heading" align="center">
          {t('reactivate.title', { name: pet.name })}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t('reactivate.message')}
        </AppText>
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md }
})
