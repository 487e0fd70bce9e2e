import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement, ReactNode, Ref } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '@/theme/tokens'

import { AppText } from '../app_text'
import { Note } from '../note'
import { useErrorAnnouncement } from './use_error_announcement'

export interface FieldProps {
  label?: string
  /** Names a control that shows no `label` above it, in the announcement of `error`. */
  announcedLabel?: string
  isRequired?: boolean
  hint?: string
  error?: string
  ref?: Ref<View>
  children: ReactNode
}

/** The props shared by every field that is bound to a FormPage value. */
export interface FormFieldProps {
  name: string
  label: string
  isRequired?: boolean
  hint?: string
}

/** Lays out a control with its label above and its error or hint below. */
export function Field({
  label,
  announcedLabel = label,
  isRequired,
  hint,
  error,
  ref,
  children
}: FieldProps): ReactElement {
  useErrorAnnouncement(announcedLabel, error)

  return (
    <View ref={ref} style={styles.field}>
      {!!label && (
        <AppText variant="label">
          {label}
          {isRequired && (
            <AppText aria-hidden variant="label" color={colors.danger}>
              {' *'}
            </AppText>
          )}
        </AppText>
      )}
      {children}
      {error ? (
        // No aria-live: iOS ignores it, and Android would repeat the announcement.
        <View accessible role="alert">
          <Note text={error} icon={CircleAlert} color={colors.danger} />
        </View>
      ) : (
        !!hint && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 }
})
