import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import { MenuRow, type MenuRowProps } from './menu_row'

interface MenuSwitchRowProps extends Pick<
  MenuRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the control; the switch only displays its state. */
export function MenuSwitchRow({ value, onChange, ...rowProps }: MenuSwitchRowProps): ReactElement {
  return (
    <MenuRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' }
})
