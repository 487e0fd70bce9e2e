import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'

import { drawScene, SCENE_HEIGHT, SCENE_WIDTH, type SceneName } from './scenes'

export type IllustrationName = SceneName

interface IllustrationProps {
  name: IllustrationName
  width?: number
}

export function Illustration({ name, width = 216 }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <SvgXml xml={drawScene(name)} width={width} height={(width * SCENE_HEIGHT) / SCENE_WIDTH} />
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' }
})
