import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PickedFile } from '@/platform/media_picker'

import { IconButton } from '../../components/icon_button'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { RECORD_KINDS } from '../../records/record_kinds'
import { useDocumentSummary } from '../use_document_summary'

interface ImportedPdfRowProps {
  file: PickedFile
  onRemove: () => void
}

export function ImportedPdfRow({ file, onRemove }: ImportedPdfRowProps): ReactNode {
  const { t } = useTranslation()
  const getSummary = useDocumentSummary()
  return (
    <MenuGroup>
      <MenuRow
        {...RECORD_KINDS.documents}
        title={file.name}
        subtitle={getSummary({ pages: null, bytes: file.byteCount })}
        trailing={
          <IconButton
            icon={X}
            label={t('actions.removeItem', { item: file.name })}
            onPress={onRemove}
          />
        }
      />
    </MenuGroup>
  )
}
