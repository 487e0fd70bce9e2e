import { colors, fonts, radius, shadows, spacing } from '@/theme/tokens'

const TOAST_DURATION_MS = 8_000

/** Shows a banner above the app, as the system does for a notification. */
export function showToast(title: string, body: string, onPress: () => void): void {
  const heading = document.createElement('div')
  heading.textContent = title
  heading.style.fontFamily = fonts.bold

  const toast = document.createElement('button')
  toast.dataset.testid = 'notification-toast'
  toast.append(heading, body)
  Object.assign(toast.style, shadows.floating, {
    position: 'fixed',
    zIndex: '100000',
    inset: `${spacing.sm}px ${spacing.sm}px auto`,
    width: `calc(100% - ${spacing.lg}px)`,
    padding: `${spacing.md}px ${spacing.lg}px`,
    border: 'none',
    borderRadius: `${radius.card}px`,
    background: colors.card,
    color: colors.text,
    font: `14px/20px ${fonts.regular}`,
    textAlign: 'left',
    whiteSpace: 'pre-line',
    overflowWrap: 'anywhere'
  })
  toast.addEventListener('click', () => {
    toast.remove()
    onPress()
  })
  document.body.append(toast)
  setTimeout(() => toast.remove(), TOAST_DURATION_MS)
}
