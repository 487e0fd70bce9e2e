import { useFormikContext } from 'formik'
import FileUp from 'lucide-react-native/icons/file-up'
import Images from 'lucide-react-native/icons/images'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'

import { CameraOverlay } from '../../camera/components/camera_overlay'
import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { Field } from '../../components/form/field'
import { useFormField } from '../../components/form/use_form_field'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAction } from '../../errors/use_action'
import type { DocumentFormValues } from '../document_form_model'
import { useDocumentContent } from '../use_document_content'
import { useScanDraft } from '../use_scan_draft'
import { ImportedPdfRow } from './imported_pdf_row'
import { ScanDraftCard } from './scan_draft_card'
import { ScannedPagesCard } from './scanned_pages_card'

interface DocumentContentFieldProps {
  pet: Pet
}

/** The document's content: where to take it from, then its pages or its PDF. */
export function DocumentContentField({ pet }: DocumentContentFieldProps): ReactNode {
  const { t } = useTranslation('documents')
  const { values, setFieldValue } = useFormikContext<DocumentFormValues>()
  const { pages, pdf, importProgress } = values
  const { error, anchorRef } = useFormField('pages')
  const { problem, addPhoto, importPhotos, importPdf } = useDocumentContent()
  const scanDraft = useScanDraft(pet)
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const openCamera = (): void => setIsCameraOpen(true)
  const closeCamera = (): void => setIsCameraOpen(false)

  const pdfImport = useAction(importPdf)
  const photoImport = useAction(() => {
    closeCamera()
    return importPhotos()
  })

  async function addCapturedPage(photoUri: string): Promise<void> {
    const canContinue = await addPhoto(photoUri)
    if (!canContinue) closeCamera()
  }

  function renderContent(): ReactNode {
    const { offeredDraft } = scanDraft
    if (offeredDraft) {
      return (
        <ScanDraftCard
          draft={offeredDraft}
          onContinue={() => scanDraft.continueDraft(offeredDraft)}
          onDiscard={scanDraft.discardDraft}
        />
      )
    }
    if (pdf) return <ImportedPdfRow file={pdf} onRemove={() => void setFieldValue('pdf', null)} />
    if (pages.length > 0 || importProgress !== null) {
      return <ScannedPagesCard onScan={openCamera} onImportPhotos={photoImport.run} />
    }
    const sources = [
      { name: 'camera', icon: ScanLine, onPress: openCamera },
      { name: 'pdf', icon: FileUp, onPress: () => pdfImport.run() },
      { name: 'photos', icon: Images, onPress: () => photoImport.run() }
    ] as const
    return (
      <MenuGroup>
        {sources.map(({ name, ...rowProps }) => (
          <MenuRow
            key={name}
            {...rowProps}
            tone="document"
            title={t(`sources.${name}.title`)}
            subtitle={t(`sources.${name}.hint`)}
          />
        ))}
      </MenuGroup>
    )
  }

  return (
    <>
      {problem !== null && <Banner tone="danger" message={problem} />}
      {scanDraft.hasWriteFailed && <Banner tone="warning" message={t('draft.notStored')} />}
      <Field ref={anchorRef} error={error}>
        <LoadBoundary state={scanDraft}>{renderContent()}</LoadBoundary>
      </Field>
      {isCameraOpen && (
        <CameraOverlay
          shape="page"
          title={t('pageNumber', { pageNumber: pages.length + 1 })}
          hint={t('cameraHint')}
          onCapture={addCapturedPage}
          onPickImages={photoImport.run}
          onClose={closeCamera}
          trailing={
            pages.length > 0 && (
              <Button
                isInBar
                variant="onPrimary"
                size="small"
                label={t('form.finishScan', { count: pages.length })}
                onPress={closeCamera}
              />
            )
          }
        />
      )}
    </>
  )
}
