import { useFormikContext } from 'formik'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { estimatePdfBytes, MAXIMUM_PAGE_COUNT } from '@/domain/document_file'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { Note } from '../../components/note'
import { ProgressBar } from '../../components/progress_bar'
import type { DocumentFormValues } from '../document_form_model'
import { useDocumentSummary } from '../use_document_summary'
import { PageEditor } from './page_editor'
import { PageThumbnail } from './page_thumbnail'

interface ScannedPagesCardProps {
  onScan: () => void
  onImportPhotos: () => void
}

export function ScannedPagesCard({ onScan, onImportPhotos }: ScannedPagesCardProps): ReactNode {
  const { t } = useTranslation('documents')
  const getSummary = useDocumentSummary()
  const { values, setValues } = useFormikContext<DocumentFormValues>()
  const { pages, importProgress } = values
  const [editedIndex, setEditedIndex] = useState<number | null>(null)

  function renderFooter(): ReactNode {
    if (importProgress !== null) {
      return (
        <>
          <AppText variant="label">{t('form.importing')}</AppText>
          <ProgressBar fraction={importProgress} label={t('form.importing')} />
        </>
      )
    }
    if (pages.length >= MAXIMUM_PAGE_COUNT) {
      return <Note text={t('form.pageLimit', { count: MAXIMUM_PAGE_COUNT })} />
    }
    const buttonProps = { variant: 'tinted', size: 'small', style: styles.button } as const
    return (
      <View style={styles.buttons}>
        <Button {...buttonProps} icon={Camera} label={t('form.scanMore')} onPress={onScan} />
        <Button
          {...buttonProps}
          icon={Images}
          label={t('form.addPhotos')}
          onPress={onImportPhotos}
        />
      </View>
    )
  }

  return (
    <Card>
      {pages.length > 0 && (
        <View>
          <AppText variant="bodyMedium">
            {getSummary({ pages: pages.length, bytes: estimatePdfBytes(pages) })}
          </AppText>
          <AppText variant="caption">{t('form.pagesHint')}</AppText>
          <View style={styles.grid}>
            {pages.map((page, index) => (
              <View key={index} style={styles.cell}>
                <PageThumbnail
                  uri={page.uri}
                  pageNumber={index + 1}
                  onPress={() => setEditedIndex(index)}
                />
              </View>
            ))}
          </View>
        </View>
      )}
      {renderFooter()}
      {editedIndex !== null && (
        <PageEditor
          pages={pages}
          initialIndex={editedIndex}
          onChange={(updatePages) =>
            void setValues((current) => ({ ...current, pages: updatePages(current.pages) }))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs, marginTop: spacing.sm },
  cell: { width: '25%', padding: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 }
})
