import SystemPicker from '@react-native-community/datetimepicker'
import { type ReactElement, useState } from 'react'
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native'
import { Button } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, MINIMUM_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens'

import type { DateTimePickerProps } from '../date_time_picker'
import { formatPickedDate, toPickerDates } from './picker_values'

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { value, ...limits } = toPickerDates(props)
  const [date, setDate] = useState(value)
  const insets = useSafeAreaInsets()

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={props.onCancel} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={props.onCancel}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Text role="heading" style={styles.title}>
          {props.title}
        </Text>
        <SystemPicker
          {...limits}
          value={date}
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          locale={props.locale}
          themeVariant="light"
          accentColor={colors.primary}
          style={styles.picker}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
        <View style={styles.actions}>
          <Button {...buttonStyles} mode="text" onPress={props.onCancel}>
            {props.cancelLabel}
          </Button>
          <Button
            {...buttonStyles}
            mode="contained"
            onPress={() => props.onConfirm(formatPickedDate(date, props))}
          >
            {props.confirmLabel}
          </Button>
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    marginTop: 'auto',
    paddingTop: spacing.xl,
    gap: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card
  },
  title: { ...typography.section, paddingHorizontal: spacing.lg, color: colors.text },
  picker: { alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg }
})

const buttonStyles = StyleSheet.create({
  style: { flex: 1, borderRadius: radius.pill },
  contentStyle: { minHeight: MINIMUM_TOUCH_SIZE + spacing.xs },
  labelStyle: typography.button
})
