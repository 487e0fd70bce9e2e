import { Image } from 'expo-image'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Camera from 'lucide-react-native/icons/camera'
import Check from 'lucide-react-native/icons/check'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDevice } from '@/platform/device_context'
import { spacing } from '@/theme/tokens'

import { CameraOverlay } from '../../camera/components/camera_overlay'
import { MediaOverlay } from '../../camera/components/media_overlay'
import { ToolButton } from '../../camera/components/tool_button'
import { useConfirm } from '../../components/use_confirm'
import { useAction } from '../../errors/use_action'
import { createScanPage, type ScanPage } from '../scan_page'
import { PageStrip } from './page_strip'

interface PageEditorProps {
  pages: ScanPage[]
  initialIndex: number
  /** Receives a function of the current pages, which may have changed during an encoding. */
  onChange: (updatePages: (pages: ScanPage[]) => ScanPage[]) => void
  onClose: () => void
}

/** Shows one page large, to retake, rotate, move or delete it. */
export function PageEditor({ pages, initialIndex, onChange, onClose }: PageEditorProps): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const device = useDevice()
  const confirm = useConfirm()
  const [selectedIndex, setSelectedIndex] = useState(initialIndex)
  const [isRetaking, setIsRetaking] = useState(false)
  const index = Math.min(selectedIndex, pages.length - 1)
  const page = pages[index] as ScanPage
  const pageNumber = index + 1

  async function replacePage(sourceUri: string, rotationDegrees: number): Promise<void> {
    const newPage = await createScanPage(device, sourceUri, rotationDegrees)
    onChange((current) => current.map((entry) => (entry === page ? newPage : entry)))
    setIsRetaking(false)
  }

  function movePage(targetIndex: number): void {
    onChange((current) => {
      const otherPages = current.filter((entry) => entry !== page)
      return [...otherPages.slice(0, targetIndex), page, ...otherPages.slice(targetIndex)]
    })
    setSelectedIndex(targetIndex)
  }

  const rotation = useAction(() => replacePage(page.sourceUri, (page.rotationDegrees + 90) % 360))
  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { pageNumber }),
      confirmLabel: t('editor.deleteConfirm'),
      isDestructive: true
    })
    if (!isConfirmed) return
    if (pages.length === 1) onClose()
    onChange((current) => current.filter((entry) => entry !== page))
  })

  if (isRetaking) {
    return (
      <CameraOverlay
        shape="page"
        title={t('editor.retakeTitle', { pageNumber })}
        hint={t('cameraHint')}
        onCapture={(photoUri) => replacePage(photoUri, 0)}
        onClose={() => setIsRetaking(false)}
      />
    )
  }

  const tools = [
    { icon: Camera, label: t('editor.retake'), onPress: () => setIsRetaking(true) },
    { icon: RotateCw, label: t('editor.rotate'), onPress: rotation.run },
    {
      icon: ArrowLeft,
      label: t('editor.moveEarlier'),
      isDisabled: index === 0,
      onPress: () => movePage(index - 1)
    },
    {
      icon: ArrowRight,
      label: t('editor.moveLater'),
      isDisabled: pageNumber === pages.length,
      onPress: () => movePage(index + 1)
    },
    { icon: Trash, label: t('common:actions.delete'), onPress: deletion.run }
  ]
  return (
    <MediaOverlay
      title={t('pagePosition', { pageNumber, pageCount: pages.length })}
      action={{ icon: Check, label: t('common:actions.done'), onPress: onClose }}
      onClose={onClose}
    >
      <Image source={page.uri} cachePolicy="memory" contentFit="contain" style={styles.page} />
      <PageStrip pages={pages} selectedIndex={index} onSelect={setSelectedIndex} />
      <View style={styles.toolbar}>
        {tools.map((tool) => (
          <ToolButton
            key={tool.label}
            {...tool}
            isDisabled={tool.isDisabled || rotation.isRunning}
          />
        ))}
      </View>
    </MediaOverlay>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: spacing.lg },
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingBottom: spacing.sm }
})
