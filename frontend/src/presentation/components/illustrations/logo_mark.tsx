import type { ReactElement } from 'react'
import { SvgXml } from 'react-native-svg'

import { colors } from '@/theme/tokens'

import { drawLogo } from './logo'
import { drawRect } from './shapes'

const LOGO_MARK_XML = `<svg viewBox="-60 -60 120 120">${
  drawRect(-60, -60, 120, 120, 28, colors.primary) + drawLogo(colors.onPrimary, colors.highlight)
}</svg>`

interface LogoMarkProps {
  size: number
}

/** The app icon. On the header colour, only its paw is visible. */
export function LogoMark({ size }: LogoMarkProps): ReactElement {
  return <SvgXml xml={LOGO_MARK_XML} width={size} height={size} />
}
