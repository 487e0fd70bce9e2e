import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Appearance } from '@/domain/book_access'
import type { Pet } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'
import { useHousehold, useMembers } from '@/sync/hooks/use_household'
import { bookThemes } from '@/theme/book_themes'
import { radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { useHasTallViewport } from '../../components/use_has_tall_viewport'
import { usePetLabels } from '../../records/use_pet_labels'
import { BookLeaf } from './book_leaf'
import { DecoratedPortrait } from './decorated_portrait'

const PORTRAIT_HEIGHT_FRACTION = 0.24
const COMPACT_PORTRAIT_SIZE = 84

interface StoryLeafProps {
  pet: Pet
  appearance: Appearance
}

export function StoryLeaf({ pet, appearance }: StoryLeafProps): ReactNode {
  const { t } = useTranslation('book')
  const { formatDate, formatList } = useFormatters()
  const { height } = useWindowDimensions()
  const isTall = useHasTallViewport()
  const { household } = useHousehold()
  const { species, age } = usePetLabels(pet)
  const members = [...useMembers()].sort((first, second) =>
    first.joined_at.localeCompare(second.joined_at)
  )
  const theme = bookThemes[appearance.theme]

  function describeBirth(): string {
    const { name, birth_date: birthDate, is_birth_date_estimated: isEstimated } = pet
    if (!birthDate) return t('story.bornUnknown', { name })
    const date = formatDate(birthDate, isEstimated ? 'monthYear' : 'long')
    return t(isEstimated ? 'story.bornAround' : 'story.born', { name, date })
  }

  const sentences = [
    describeBirth(),
    t(pet.rescued ? 'story.rescued' : 'story.home', { household: household.name }),
    t('story.family', {
      count: members.length,
      names: formatList(members.map((member) => member.display_name))
    })
  ]
  const facts = [
    { label: t('story.species'), value: species },
    { label: t('story.age'), value: age },
    { label: t('story.breed'), value: pet.breed },
    { label: t('story.color'), value: pet.color }
  ].filter(({ value }) => value)

  return (
    <BookLeaf theme={appearance.theme} title={t('story.title')}>
      <View style={styles.story}>
        <DecoratedPortrait
          pet={pet}
          decoration={appearance.decoration}
          size={isTall ? height * PORTRAIT_HEIGHT_FRACTION : COMPACT_PORTRAIT_SIZE}
        />
        {sentences.map((sentence) => (
          <AppText
            key={sentence}
            variant={isTall ? 'input' : 'caption'}
            color={theme.ink}
            align="center"
          >
            {sentence}
          </AppText>
        ))}
      </View>
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View
            key={label}
            style={[styles.fact, { borderColor: theme.line, backgroundColor: theme.paper.color }]}
          >
            <AppText variant="small" color={theme.secondaryInk} align="center">
              {label}
            </AppText>
            <AppText variant="bodyBold" color={theme.ink} align="center">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </BookLeaf>
  )
}

const styles = StyleSheet.create({
  story: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.row
  }
})
