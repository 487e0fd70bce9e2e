import type { ReactElement } from 'react'
import Svg, { G, Path } from 'react-native-svg'

import { googleColors } from '@/theme/brand_colors'

export function GoogleLogo(): ReactElement {
  return (
    <Svg width={20} height={20} viewBox="-12 -12 24 24">
      <G fill="none" strokeWidth={4.6}>
        <Path stroke={googleColors.red} d="M6.4-7.1A9.6 9.6 0 0 0-8.7-4" />
        <Path stroke={googleColors.yellow} d="M-8.6-4.2a9.6 9.6 0 0 0 0 8.4" />
        <Path stroke={googleColors.green} d="M-8.7 4A9.6 9.6 0 0 0 6.2 7.3" />
        <Path stroke={googleColors.blue} d="M6 7.5A9.6 9.6 0 0 0 9.6 0v-2.2M0 .1h11.5" />
      </G>
    </Svg>
  )
}
