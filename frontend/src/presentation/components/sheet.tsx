import { useState, type ReactElement } from 'react'
import { Portal } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { SheetPanel, type SheetPanelProps } from './sheet_panel'
import { useModalLayer } from './use_modal_layer'

/** Keep it mounted while `isOpen` is false: unmounting it skips the exit animation. */
export function Sheet(props: Omit<SheetPanelProps, 'onHidden'>): ReactElement | null {
  const { isOpen, onClose } = props
  const isMotionReduced = useReducedMotion()
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('closed')
  const [openingCount, setOpeningCount] = useState(0)
  useModalLayer(isOpen, onClose)

  if (isOpen && phase !== 'open') {
    setPhase('open')
    setOpeningCount(openingCount + 1)
  }
  if (!isOpen && phase === 'open') setPhase(isMotionReduced ? 'closed' : 'closing')
  if (phase === 'closed') return null

  function unmountPanel(): void {
    setPhase('closed')
    if (isOpen) onClose()
  }

  return (
    <Portal>
      <SheetPanel key={openingCount} {...props} onHidden={unmountPanel} />
    </Portal>
  )
}
