import { Prompt_400Regular } from '@expo-google-fonts/prompt/400Regular'
import { Prompt_500Medium } from '@expo-google-fonts/prompt/500Medium'
import { Prompt_700Bold } from '@expo-google-fonts/prompt/700Bold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'

import { fonts } from './tokens'

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: Prompt_400Regular,
    [fonts.medium]: Prompt_500Medium,
    [fonts.bold]: Prompt_700Bold,
    ...MaterialCommunityIcons.font
  })
  return isLoaded || error !== null
}
