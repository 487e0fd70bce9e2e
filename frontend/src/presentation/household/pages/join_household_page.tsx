import * as Clipboard from 'expo-clipboard'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { findInviteToken } from '@/domain/invite_link'

import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { TextInputField } from '../../components/form/text_input_field'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { ChoiceCard } from '../components/choice_card'

export function JoinHouseholdPage({ navigation }: PageProps<'JoinHousehold'>): ReactNode {
  const { t } = useTranslation(['household', 'common'])
  const [text, setText] = useState('')
  const [error, setError] = useState<string>()

  function changeText(newText: string): void {
    setText(newText)
    setError(undefined)
  }

  function openInvite(message: string): void {
    const token = findInviteToken(message)
    if (token) navigation.navigate('AcceptInvite', { token })
    else setError(t(message.trim() ? 'join.noLink' : 'join.empty'))
  }

  const pasting = useAction(async () => {
    const copiedText = await Clipboard.getStringAsync()
    if (!copiedText) return setError(t('join.emptyClipboard'))
    changeText(copiedText)
    openInvite(copiedText)
  })

  return (
    <Page
      title={t('join.title')}
      footer={<Button label={t('common:actions.continue')} onPress={() => openInvite(text)} />}
    >
      <ChoiceCard
        icon={ScanQrCode}
        title={t('join.scan')}
        description={t('join.scanDescription')}
        onPress={() => navigation.navigate('InviteScanner')}
      />
      <Card>
        <TextInputField
          label={t('join.link')}
          placeholder={t('join.linkPlaceholder')}
          value={text}
          onChangeText={changeText}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
        />
        <Button
          variant="tinted"
          icon={ClipboardPaste}
          label={t('join.paste')}
          onPress={pasting.run}
        />
      </Card>
      <Note text={t('join.note')} />
    </Page>
  )
}
