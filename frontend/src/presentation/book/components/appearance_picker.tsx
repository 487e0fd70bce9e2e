import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Appearance } from '@/domain/book_access'
import type { Pet } from '@/domain/records'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog, useRecordWriter } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { colors, spacing } from '@/theme/tokens'

import { Button } from '../../components/button'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { SectionHeader } from '../../components/section_header'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { useBookAccess } from '../use_book_access'
import { useGuideProgress } from '../use_guide_progress'
import { AppearanceOption } from './appearance_option'
import { AppearancePreview } from './appearance_preview'
import { DecoratedPortrait } from './decorated_portrait'
import { SavedChoiceNotice } from './saved_choice_notice'
import { ThemeSwatch } from './theme_swatch'

interface AppearancePickerProps {
  pet: Pet
}

export function AppearancePicker({ pet }: AppearancePickerProps): ReactNode {
  const { t } = useTranslation(['book', 'common'])
  const language = useLanguage()
  const navigation = useAppNavigation()
  const writer = useRecordWriter()
  const { themes, decorations } = useCatalog()
  const { household } = useHousehold()
  const { appearance, unlockedThemes, unlockedDecorations } = useBookAccess()
  const { checkLimit } = useUpgradePrompt()
  const { completeStep } = useGuideProgress()
  // Only what the user picks is saved, so an untouched choice that is locked stays stored.
  const [changes, setChanges] = useState<Partial<Appearance>>({})

  const preview = { ...appearance, ...changes }
  const isThemeLocked = (code: Appearance['theme']): boolean => !unlockedThemes.includes(code)
  const isDecorationLocked = (code: Appearance['decoration']): boolean =>
    code !== '' && !unlockedDecorations.includes(code)
  const isLocked = isThemeLocked(preview.theme) || isDecorationLocked(preview.decoration)

  const save = useAction(async () => {
    if (isThemeLocked(preview.theme)) {
      return checkLimit('themes', themes.findIndex(({ code }) => code === preview.theme) + 1)
    }
    if (isDecorationLocked(preview.decoration)) {
      return checkLimit(
        'decorations',
        decorations.findIndex(({ code }) => code === preview.decoration) + 1
      )
    }
    await writer.updateRecord('households', household, changes)
    if (Object.keys(changes).length > 0) completeStep('dressUp')
    navigation.goBack()
  })

  const decorationOptions = [
    { code: '' as const, label: t('appearance.none') },
    ...decorations.map(({ code, name }) => ({ code, label: name[language] }))
  ]

  return (
    <Page
      title={t('appearance.title')}
      leading="close"
      subheader={
        <View style={styles.preview}>
          <AppearancePreview pet={pet} appearance={preview} />
        </View>
      }
      footer={
        <Button
          icon={isLocked ? Sparkles : undefined}
          label={isLocked ? t('appearance.unlock') : t('common:actions.save')}
          onPress={save.run}
        />
      }
    >
      <SavedChoiceNotice />
      <SectionHeader title={t('appearance.decoration')} />
      <View role="radiogroup" aria-label={t('appearance.decoration')} style={styles.options}>
        {decorationOptions.map(({ code, label }) => (
          <AppearanceOption
            key={code}
            label={label}
            isSelected={code === preview.decoration}
            isLocked={isDecorationLocked(code)}
            onSelect={() => setChanges({ ...changes, decoration: code })}
          >
            <DecoratedPortrait pet={pet} decoration={code} size={76} />
          </AppearanceOption>
        ))}
      </View>
      <SectionHeader title={t('appearance.theme')} />
      <View role="radiogroup" aria-label={t('appearance.theme')} style={styles.options}>
        {themes.map(({ code, name }) => (
          <AppearanceOption
            key={code}
            label={name[language]}
            isSelected={code === preview.theme}
            isLocked={isThemeLocked(code)}
            onSelect={() => setChanges({ ...changes, theme: code })}
          >
            <ThemeSwatch theme={code} />
          </AppearanceOption>
        ))}
      </View>
      <Note text={t('appearance.scope')} />
    </Page>
  )
}

const styles = StyleSheet.create({
  preview: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.primaryTint
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: '3.4%' }
})
