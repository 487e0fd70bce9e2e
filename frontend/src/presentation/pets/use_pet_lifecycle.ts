import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import { useRecordWriter } from '@/sync/hooks/use_account'
import { useActivePets } from '@/sync/hooks/use_household'

import { useConfirm } from '../components/use_confirm'
import { useSnackbar } from '../components/use_snackbar'
import { useUpgradePrompt } from '../plans/use_upgrade_prompt'
import { useDeleteRecord } from '../records/use_delete_record'

/** Each action resolves to false when the user declines it or the plan does not allow it. */
interface PetLifecycle {
  archivePet(): Promise<boolean>
  reactivatePet(): Promise<boolean>
  deletePet(): Promise<boolean>
}

export function usePetLifecycle(pet: Pet): PetLifecycle {
  const { t } = useTranslation(['pets', 'common'])
  const writer = useRecordWriter()
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const deleteRecord = useDeleteRecord()
  const { checkLimit } = useUpgradePrompt()
  const activePetCount = useActivePets().length
  const { name } = pet

  return {
    async archivePet() {
      const isConfirmed = await confirm({
        title: t('archive.title', { name }),
        message: t('archive.message'),
        confirmLabel: t('archive.action')
      })
      if (!isConfirmed) return false
      // A pet that the plan deactivated is inactive already, and the edit must still be sent.
      const changes = { active: false, is_deactivated_by_plan: false }
      await writer.updateRecord('pets', { ...pet, active: true }, changes)
      showSnackbar({ message: t('archive.done', { name }) })
      return true
    },

    async reactivatePet() {
      if (!(await checkLimit('active_pets', activePetCount + 1))) return false
      await writer.updateRecord('pets', pet, { active: true })
      showSnackbar({ message: t('reactivate.done', { name }) })
      return true
    },

    async deletePet() {
      const isConfirmed = await confirm({
        title: t('delete.title', { name }),
        message: t(pet.active ? 'delete.message' : 'delete.inactiveMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true
      })
      if (isConfirmed) await deleteRecord('pets', pet, t('delete.done', { name }))
      return isConfirmed
    }
  }
}
