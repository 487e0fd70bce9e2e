import { type ReactElement, useState } from 'react'
import { Pressable, TextInput, View } from 'react-native'

import type { DateTimePickerProps } from '@/platform/date_time_picker'

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value)
  return (
    <View>
      <TextInput testID="date-time-picker-input" value={value} onChangeText={setValue} />
      <Pressable testID="date-time-picker-confirm" onPress={() => props.onConfirm(value)} />
      <Pressable testID="date-time-picker-cancel" onPress={props.onCancel} />
    </View>
  )
}
