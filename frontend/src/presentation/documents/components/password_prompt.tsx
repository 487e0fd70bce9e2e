import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { TextInputField } from '../../components/form/text_input_field'
import { IconButton } from '../../components/icon_button'
import { IconTile } from '../../components/icon_tile'

interface PasswordPromptProps {
  /** The password that failed; undefined before the first attempt. */
  wrongPassword: string | undefined
  onSubmit: (password: string) => void
}

export function PasswordPrompt({ wrongPassword, onSubmit }: PasswordPromptProps): ReactNode {
  const { t } = useTranslation('documents')
  const [password, setPassword] = useState(wrongPassword ?? '')
  const [isVisible, setIsVisible] = useState(false)

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Card>
        <IconTile icon={LockKeyhole} tone="document" size={48} />
        <AppText variant="section" role="heading">
          {t('password.title')}
        </AppText>
        <TextInputField
          label={t('password.label')}
          hint={t('password.hint')}
          error={password === wrongPassword ? t('password.wrong') : undefined}
          value={password}
          onChangeText={setPassword}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => onSubmit(password)}
          suffix={
            <IconButton
              icon={isVisible ? EyeOff : Eye}
              label={t(isVisible ? 'password.hide' : 'password.show')}
              onPress={() => setIsVisible(!isVisible)}
            />
          }
        />
        <Button label={t('password.open')} onPress={() => onSubmit(password)} />
      </Card>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } })
