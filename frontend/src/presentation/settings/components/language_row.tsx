import Check from 'lucide-react-native/icons/check'
import Languages from 'lucide-react-native/icons/languages'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { LANGUAGES, type Language } from '@/i18n/language'
import { useLanguage } from '@/i18n/use_formatters'
import { useRuntime } from '@/sync/hooks/use_runtime'
import { colors } from '@/theme/tokens'

import { MenuRow } from '../../components/menu_row'
import { Sheet } from '../../components/sheet'
import { useAction } from '../../errors/use_action'

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings')
  const runtime = useRuntime()
  const currentLanguage = useLanguage()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const changeLanguage = useAction(async (language: Language) => {
    setIsSheetOpen(false)
    if (language !== currentLanguage) await runtime.updateUser({ language })
  })

  return (
    <>
      <MenuRow
        icon={Languages}
        tone="visit"
        title={t('language.title')}
        value={t(`language.names.${currentLanguage}`)}
        trailing={
          changeLanguage.isRunning ? <ActivityIndicator color={colors.primary} /> : undefined
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t('language.title')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup">
          {LANGUAGES.map((language) => (
            <MenuRow
              key={language}
              role="radio"
              isChecked={language === currentLanguage}
              title={t(`language.names.${language}`)}
              trailing={language === currentLanguage && <Check color={colors.primary} size={22} />}
              onPress={() => changeLanguage.run(language)}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
