import TextRecognition from '@react-native-ml-kit/text-recognition'
import { Platform } from 'react-native'

import { requireVisionModule } from '../../../modules/vision-text-recognition'
import type { TextRecognizer } from '../text_recognizer'

/** ML Kit's usage metrics cannot be blocked on iOS, so package.json links it on Android only. */
export const nativeTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    if (Platform.OS === 'ios') {
      return (await requireVisionModule().recognizeLines(imageUri)).join('\n')
    }
    return (await TextRecognition.recognize(imageUri)).text
  }
}
