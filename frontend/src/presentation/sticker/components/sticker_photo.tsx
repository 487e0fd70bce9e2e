import { Image } from 'expo-image'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { colors, radius } from '@/theme/tokens'

import { MediaOverlay } from '../../camera/components/media_overlay'
import { Touchable } from '../../components/touchable'

interface StickerPhotoProps {
  uri: string | undefined
  style: StyleProp<ViewStyle>
}

/** A cropped view of the sticker's photo, which opens the whole photo when pressed. */
export function StickerPhoto({ uri, style }: StickerPhotoProps): ReactNode {
  const { t } = useTranslation('sticker')
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Touchable
        aria-label={t('openPhoto')}
        disabled={!uri}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, style]}
      >
        <Image source={uri} cachePolicy="none" style={styles.image} />
      </Touchable>
      {isOpen && (
        <MediaOverlay title={t('photo')} onClose={() => setIsOpen(false)}>
          <Image source={uri} cachePolicy="none" contentFit="contain" style={styles.image} />
        </MediaOverlay>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.input, overflow: 'hidden', backgroundColor: colors.neutralTint },
  image: { flex: 1 }
})
