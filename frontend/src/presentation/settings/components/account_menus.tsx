import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Download from 'lucide-react-native/icons/download'
import FileText from 'lucide-react-native/icons/file-text'
import LogOut from 'lucide-react-native/icons/log-out'
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useOutboxEdits } from '@/sync/hooks/use_outbox'
import { useRuntime } from '@/sync/hooks/use_runtime'
import { colors, spacing } from '@/theme/tokens'

import { useOpenLegalPage } from '../../auth/use_open_legal_page'
import { AppText } from '../../components/app_text'
import { LogoMark } from '../../components/illustrations/logo_mark'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { useConfirm } from '../../components/use_confirm'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useSignOut } from '../use_sign_out'

/** The menus that every user has, with or without a household. */
export function AccountMenus(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common'])
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const openLegalPage = useOpenLegalPage()
  const signOut = useSignOut()
  const { appVersion } = useRuntime().config
  const pendingEditCount = useOutboxEdits().length

  function showDisclaimer(): void {
    void confirm({
      illustration: 'visits',
      title: t('disclaimer.heading'),
      message: t('disclaimer.message'),
      confirmLabel: t('common:actions.ok'),
      cancelLabel: null
    })
  }

  return (
    <>
      <MenuGroup title={t('groups.help')}>
        <MenuRow
          icon={MessageSquareHeart}
          tone="feeding"
          title={t('feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <MenuRow
          icon={Stethoscope}
          tone="medicine"
          title={t('disclaimer.title')}
          onPress={showDisclaimer}
        />
        <MenuRow
          icon={ShieldCheck}
          title={t('auth:legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        <MenuRow
          icon={FileText}
          title={t('auth:legal.terms')}
          onPress={() => openLegalPage('terms')}
        />
      </MenuGroup>
      <MenuGroup title={t('groups.account')}>
        {pendingEditCount > 0 && (
          <MenuRow
            icon={CloudUpload}
            tone="warning"
            title={t('pendingEdits', { count: pendingEditCount })}
            onPress={() => navigation.navigate('PendingEdits')}
          />
        )}
        <MenuRow
          icon={Download}
          title={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
        <MenuRow
          icon={LogOut}
          tone="neutral"
          title={t('signOut.title')}
          trailing={signOut.isRunning && <ActivityIndicator color={colors.primary} />}
          onPress={signOut.run}
        />
        <MenuRow
          icon={Trash2}
          isDestructive
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
      <View style={styles.version}>
        <LogoMark size={36} />
        <AppText variant="caption">{t('version', { version: appVersion })}</AppText>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md }
})
