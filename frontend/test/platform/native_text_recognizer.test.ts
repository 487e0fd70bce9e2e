import TextRecognition from '@react-native-ml-kit/text-recognition'
import { Platform } from 'react-native'

import { nativeTextRecognizer } from '@/platform/native/native_text_recognizer'

import { requireVisionModule } from '../../modules/vision-text-recognition'

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }))
jest.mock('../../modules/vision-text-recognition')

const recognizeWithVision = jest.fn()
const recognizeWithMlKit = TextRecognition.recognize as jest.Mock

beforeEach(() => {
  jest.resetAllMocks()
  jest.mocked(requireVisionModule).mockReturnValue({ recognizeLines: recognizeWithVision })
  recognizeWithVision.mockResolvedValue(['Nobivac Rabia', 'Lote A123'])
  recognizeWithMlKit.mockResolvedValue({ text: 'Nobivac Rabia\nLote A123' })
})

test('returns the lines with newline separators', async () => {
  expect(await nativeTextRecognizer.recognizeText('file:///sticker.jpg')).toBe(
    'Nobivac Rabia\nLote A123'
  )
})

test("calls only the platform's own recognizer", async () => {
  await nativeTextRecognizer.recognizeText('file:///sticker.jpg')

  const calls = { ios: recognizeWithVision.mock.calls, android: recognizeWithMlKit.mock.calls }
  expect(calls).toEqual({ ios: [], android: [], [Platform.OS]: [['file:///sticker.jpg']] })
})
