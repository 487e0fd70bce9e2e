import { colors, radius, shadows } from '@/theme/tokens'

const WIDEST_PHONE_WIDTH = 600

export function isWideWindow(): boolean {
  return window === window.top && window.innerWidth > WIDEST_PHONE_WIDTH
}

/** Loads this page in a phone-sized iframe, so that modals and window dimensions match a phone. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe')
  frame.title = 'AlPelo'
  frame.src = location.href
  frame.allow = 'camera; clipboard-read; clipboard-write'
  Object.assign(frame.style, shadows.floating, {
    width: '390px',
    height: 'min(844px, 96vh)',
    border: 'none',
    borderRadius: `${radius.sheet}px`
  })
  Object.assign(document.body.style, {
    display: 'grid',
    placeItems: 'center',
    background: colors.primaryTint
  })
  document.body.replaceChildren(frame)
}
