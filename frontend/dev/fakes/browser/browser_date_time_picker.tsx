import { type CSSProperties, type ReactElement, useState } from 'react'
import { Modal, StyleSheet, Text, View } from 'react-native'

import type { DateTimePickerProps } from '@/platform/date_time_picker'
import { colors, fonts, MINIMUM_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens'

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value)
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text style={styles.title}>{props.title}</Text>
          <form
            style={formStyle}
            onSubmit={(event) => {
              event.preventDefault()
              props.onConfirm(value)
            }}
          >
            <input
              required
              data-testid="date-time-picker-input"
              aria-label={props.title}
              type={props.mode}
              lang={props.locale}
              min={props.minimum}
              max={props.maximum}
              value={value}
              onChange={(event) => setValue(event.target.value)}
              style={inputStyle}
            />
            <button
              type="button"
              data-testid="date-time-picker-cancel"
              onClick={props.onCancel}
              style={{ ...buttonStyle, background: colors.primaryTint, color: colors.link }}
            >
              {props.cancelLabel}
            </button>
            <button type="submit" data-testid="date-time-picker-confirm" style={buttonStyle}>
              {props.confirmLabel}
            </button>
          </form>
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card
  },
  title: { ...typography.section, color: colors.text }
})

const formStyle: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: '1fr 1fr',
  gap: spacing.lg
}

const inputStyle: CSSProperties = {
  gridColumn: 'span 2',
  padding: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.input,
  outlineColor: colors.primary,
  color: colors.text,
  font: `18px ${fonts.regular}`
}

const buttonStyle: CSSProperties = {
  minHeight: MINIMUM_TOUCH_SIZE + spacing.xs,
  border: 'none',
  borderRadius: radius.pill,
  background: colors.primary,
  color: colors.onPrimary,
  font: `16px ${fonts.bold}`,
  cursor: 'pointer'
}
