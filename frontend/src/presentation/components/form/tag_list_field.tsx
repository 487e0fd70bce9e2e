import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { normalizeText } from '@/domain/search_text'
import { spacing } from '@/theme/tokens'

import { Chip } from '../chip'
import { IconButton } from '../icon_button'
import type { FormFieldProps } from './field'
import { TextInputField } from './text_input_field'
import { useFormField } from './use_form_field'

interface TagListFieldProps extends FormFieldProps {
  placeholder?: string
}

const EMPTY_DRAFT = { text: '', isInValue: false }

/** Edits a list of strings. Text that is typed but not yet added is the list's last item. */
export function TagListField({ name, ...inputProps }: TagListFieldProps): ReactElement {
  const { t } = useTranslation()
  const { value, setValue, error, anchorRef } = useFormField<string[]>(name)
  const [draft, setDraft] = useState(EMPTY_DRAFT)
  const addedTags = draft.isInValue ? value.slice(0, -1) : value

  function updateValue(tags: string[], text: string): void {
    const key = normalizeText(text)
    const isInValue = key !== '' && !tags.some((tag) => normalizeText(tag) === key)
    setDraft({ text, isInValue })
    setValue(isInValue ? [...tags, text.trim()] : tags)
  }

  function removeTag(removedTag: string): void {
    updateValue(
      addedTags.filter((tag) => tag !== removedTag),
      draft.text
    )
  }

  return (
    <TextInputField
      {...inputProps}
      anchorRef={anchorRef}
      error={error}
      value={draft.text}
      onChangeText={(text) => updateValue(addedTags, text)}
      returnKeyType="done"
      submitBehavior={draft.text === '' ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={() => setDraft(EMPTY_DRAFT)}
      suffix={
        <IconButton
          icon={Plus}
          label={t('form.addTo', { label: inputProps.label })}
          isDisabled={draft.text.trim() === ''}
          onPress={() => setDraft(EMPTY_DRAFT)}
        />
      }
      accessory={
        addedTags.length > 0 && (
          <View style={styles.tags}>
            {addedTags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                icon={X}
                accessibilityLabel={t('actions.removeItem', { item: tag })}
                onPress={() => removeTag(tag)}
              />
            ))}
          </View>
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: 2 }
})
