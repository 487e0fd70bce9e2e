import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share-2'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { createSharedFileName } from '@/domain/document_file'
import { useDevice } from '@/platform/device_context'
import { getDocumentFile } from '@/sync/cache/file_cache'
import { useAccount } from '@/sync/hooks/use_account'

import { ActionSheet } from '../../components/action_sheet'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import type { RecordDetailProps } from '../../records/record_views'
import { useDeleteRecord } from '../../records/use_delete_record'
import { useEditRecord } from '../../records/use_edit_record'
import { DocumentBody } from '../components/document_body'
import { DocumentInfoBar } from '../components/document_info_bar'

export function DocumentViewerPage({ pet, record }: RecordDetailProps<'documents'>): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const navigation = useAppNavigation()
  const { shareSheet } = useDevice()
  const { fileCache } = useAccount().engine
  const deleteRecord = useDeleteRecord()
  const openForm = useEditRecord('documents', pet, record)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const sharing = useAction(async () => {
    const file = getDocumentFile(record)
    await fileCache.openFile(file)
    await shareSheet.shareFile({
      path: fileCache.getPath(file),
      fileName: createSharedFileName(record.title, pet.name),
      contentType: 'application/pdf'
    })
  })
  const deletion = useAction(async () => {
    await deleteRecord('documents', record, t('viewer.deleted'))
    navigation.goBack()
  })

  const shareAction = { icon: Share, label: t('common:actions.share'), onPress: sharing.run }
  const menuAction = {
    icon: Ellipsis,
    label: t('common:actions.moreOptions'),
    onPress: () => setIsMenuOpen(true)
  }
  return (
    <Page
      title={record.title}
      body="fixed"
      actions={openForm ? [shareAction, menuAction] : [shareAction]}
      subheader={<DocumentInfoBar record={record} />}
    >
      <DocumentBody record={record} />
      {openForm && (
        <ActionSheet
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title={record.title}
          actions={[
            { icon: Pencil, label: t('viewer.rename'), onPress: openForm },
            { icon: Trash, label: t('viewer.delete'), isDestructive: true, onPress: deletion.run }
          ]}
        />
      )}
    </Page>
  )
}
