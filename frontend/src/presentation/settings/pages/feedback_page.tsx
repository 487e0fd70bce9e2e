import Bug from 'lucide-react-native/icons/bug'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { object } from 'yup'

import type { Schemas } from '@/domain/records'
import { i18n } from '@/i18n/i18n'
import { useRuntime } from '@/sync/hooks/use_runtime'

import { ChoiceField } from '../../components/form/choice_field'
import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createChoiceRule, createNoteRule } from '../../components/form/form_rules'
import { TextField } from '../../components/form/text_field'
import { Note } from '../../components/note'
import { useSnackbar } from '../../components/use_snackbar'

type FeedbackValues = Required<Pick<Schemas['FeedbackRequest'], 'topic' | 'message'>>

const TOPICS = [
  { value: 'idea', icon: Lightbulb },
  { value: 'problem', icon: Bug },
  { value: 'other', icon: MessageCircle }
] as const

const FEEDBACK_SCHEMA = object({
  topic: createChoiceRule(),
  message: createNoteRule().required(() => i18n.t('validation.required'))
})

export function FeedbackPage(): ReactElement {
  const { t } = useTranslation('settings')
  const { api, config } = useRuntime()
  const showSnackbar = useSnackbar()

  async function sendFeedback(values: FeedbackValues): Promise<void> {
    const platform = `${Platform.OS} ${Platform.Version}`
    await api.request('post', '/feedback', {
      body: { ...values, app_version: config.appVersion, platform }
    })
    showSnackbar({ message: t('feedback.sent') })
  }

  return (
    <FormPage<FeedbackValues>
      title={t('feedback.title')}
      submitLabel={t('feedback.submit')}
      initialValues={{ topic: 'idea', message: '' }}
      validationSchema={FEEDBACK_SCHEMA}
      onSubmit={sendFeedback}
    >
      {({ values }) => (
        <>
          <FormCard>
            <ChoiceField
              name="topic"
              label={t('feedback.topic')}
              options={TOPICS.map((topic) => ({
                ...topic,
                label: t(`feedback.topics.${topic.value}`)
              }))}
            />
            <TextField
              name="message"
              label={t('feedback.message')}
              placeholder={t(`feedback.placeholders.${values.topic}`)}
              isRequired
              multiline
            />
          </FormCard>
          <Note text={t('feedback.note')} />
        </>
      )}
    </FormPage>
  )
}
