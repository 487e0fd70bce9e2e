import FileText from 'lucide-react-native/icons/file-text'
import Lock from 'lucide-react-native/icons/lock'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RECORD_SCOPES } from '@/domain/record_scopes'
import type { Pet } from '@/domain/records'
import { usePlan } from '@/sync/hooks/use_plan'
import { colors } from '@/theme/tokens'

import { ActionSheet } from '../../components/action_sheet'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { SectionHeader } from '../../components/section_header'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { SCOPE_ICONS } from '../scope_icons'

interface RecordPdfSectionProps {
  pet: Pet
}

export function RecordPdfSection({ pet }: RecordPdfSectionProps): ReactNode {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const { checkFeature } = useUpgradePrompt()
  const isIncluded = usePlan().features.includes('record_pdf')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const openSheet = useAction(async () => setIsSheetOpen(await checkFeature('record_pdf')))

  return (
    <>
      <SectionHeader title={t('record.section')} />
      <MenuGroup>
        <MenuRow
          icon={FileText}
          tone="document"
          title={t('record.title')}
          subtitle={t(isIncluded ? 'record.subtitle' : 'record.locked')}
          trailing={isIncluded ? undefined : <Lock color={colors.textSecondary} size={18} />}
          onPress={openSheet.run}
        />
      </MenuGroup>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('record.chooseScope')}
        actions={RECORD_SCOPES.map((scope) => ({
          ...SCOPE_ICONS[scope],
          label: t(`scopes.${scope}.name`),
          description: t(`scopes.${scope}.description`),
          onPress: () =>
            navigation.navigate('Report', {
              title: t(`scopes.${scope}.name`),
              request: { pet_id: pet.id, kind: 'record', scope }
            })
        }))}
      />
    </>
  )
}
