import TextRecognition from '@react-native-ml-kit/text-recognition'

import type { TextRecognizer } from '../text_recognizer'

export const mlKitTextRecognizer: TextRecognizer = {
  recognizeText: async (imageUri) => (await TextRecognition.recognize(imageUri)).text
}
