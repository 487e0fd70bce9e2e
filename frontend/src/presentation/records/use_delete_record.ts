import { useTranslation } from 'react-i18next'

import type { RecordType, Row } from '@/domain/records'
import { useRecordWriter } from '@/sync/hooks/use_account'

import { useSnackbar } from '../components/use_snackbar'
import { describeError } from '../errors/describe_error'

type DeleteRecord = <Type extends RecordType>(
  recordType: Type,
  row: Row<Type>,
  message?: string
) => Promise<void>

/** Returns a function that deletes a record and offers Undo. */
export function useDeleteRecord(): DeleteRecord {
  const { t } = useTranslation(['records', 'common'])
  const writer = useRecordWriter()
  const showSnackbar = useSnackbar()

  return async (recordType, row, message = t('deleted')) => {
    const undo = await writer.deleteRecord(recordType, row)
    const undoDeletion = (): void => {
      undo().catch((error: unknown) => showSnackbar({ message: describeError(error) }))
    }
    showSnackbar({ message, action: { label: t('common:actions.undo'), onPress: undoDeletion } })
  }
}
