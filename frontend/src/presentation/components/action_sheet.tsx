import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MenuRow, type MenuRowProps } from './menu_row'
import { Sheet } from './sheet'

export interface SheetAction extends Pick<
  MenuRowProps,
  'icon' | 'tone' | 'leading' | 'isDestructive'
> {
  label: string
  description?: string
  onPress: () => void
}

interface ActionSheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  actions: readonly SheetAction[]
}

/** Calls `onClose` before the chosen action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, description, onPress, ...rowProps }, index) => (
          <MenuRow
            key={index}
            {...rowProps}
            title={label}
            subtitle={description}
            trailing={null}
            onPress={() => {
              sheetProps.onClose()
              onPress()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}
