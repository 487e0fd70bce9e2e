import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useUser } from '@/sync/hooks/use_account'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { MemberAvatar } from '../../components/member_avatar'
import { useHasLargeText } from '../../components/use_scaled_width'
import { useAppNavigation } from '../../navigation/use_app_navigation'

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings')
  const navigation = useAppNavigation()
  const { display_name: name, email } = useUser()
  const hasLargeText = useHasLargeText()

  return (
    <Card
      accessibilityLabel={t('displayName.edit', { name, email })}
      onPress={() => navigation.navigate('DisplayName')}
      style={styles.card}
    >
      {!hasLargeText && <MemberAvatar name={name} size={56} />}
      <View style={styles.texts}>
        <AppText variant="section">{name}</AppText>
        <AppText
          variant="caption"
          numberOfLines={hasLargeText ? undefined : 1}
          ellipsizeMode="middle"
        >
          {email}
        </AppText>
      </View>
      <Pencil color={colors.primary} size={20} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 }
})
