import type { ReactElement } from 'react'

import type { Option } from './option'
import { OptionList } from './option_list'
import { Sheet } from './sheet'

const MINIMUM_SEARCHABLE_OPTION_COUNT = 9

interface SelectSheetProps<Value> {
  isOpen: boolean
  onClose: () => void
  title: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

/** A single choice among `options`, with a search field when they are many. */
export function SelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const isSearchable = options.length >= MINIMUM_SEARCHABLE_OPTION_COUNT

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable}>
      <OptionList
        options={options}
        value={value}
        isSearchable={isSearchable}
        onSelect={(selectedValue) => {
          sheetProps.onClose()
          onChange(selectedValue)
        }}
      />
    </Sheet>
  )
}
