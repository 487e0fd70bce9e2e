import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { findLowestPlanWithFeature } from '@/domain/plans'
import type { Pet } from '@/domain/records'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useMemberName } from '../../records/use_member_name'
import { useBookAccess } from '../use_book_access'
import { AppearancePreview } from './appearance_preview'

interface LockedBookProps {
  pet: Pet
}

export function LockedBook({ pet }: LockedBookProps): ReactNode {
  const { t } = useTranslation(['book', 'common', 'plans'])
  const language = useLanguage()
  const requiredPlan = findLowestPlanWithFeature(useCatalog(), 'book')
  const navigation = useAppNavigation()
  const { household, isOwner } = useHousehold()
  const { appearance } = useBookAccess()
  const ownerName = useMemberName()(household.owner_id)

  return (
    <View style={styles.content}>
      <AppearancePreview pet={pet} appearance={appearance} />
      <AppText variant="section" role="heading" align="center">
        {t('locked.title')}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {t('locked.message', { plan: requiredPlan?.name[language] })}
        {!isOwner && ` ${t('plans:upgrade.askOwner', { name: ownerName })}`}
      </AppText>
      {isOwner && (
        <Button
          icon={Sparkles}
          label={t('common:actions.seePlans')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg }
})
