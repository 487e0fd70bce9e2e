import { createContext, useContext, type RefObject } from 'react'
import type { TextInput, View } from 'react-native'
import { createStore, type StoreApi } from 'zustand'

export interface RegisteredField {
  name: string
  anchorRef: RefObject<View | null>
  inputRef?: RefObject<TextInput | null>
}

/** A form's mounted fields, in mount order. It drives next-field focus and scrolling to errors. */
export type FieldRegistry = StoreApi<{ fields: RegisteredField[] }>

export const FieldRegistryContext = createContext<FieldRegistry | null>(null)

export function createFieldRegistry(): FieldRegistry {
  return createStore(() => ({ fields: [] as RegisteredField[] }))
}

export function useFieldRegistry(): FieldRegistry {
  const registry = useContext(FieldRegistryContext)
  if (!registry) throw new Error('A form field requires a FormPage ancestor')
  return registry
}

/** Adds `field` to `registry`, and returns the function that removes it. */
export function registerField(registry: FieldRegistry, field: RegisteredField): () => void {
  registry.setState(({ fields }) => ({ fields: [...fields, field] }))
  return () =>
    registry.setState(({ fields }) => ({ fields: fields.filter((other) => other !== field) }))
}

/** Returns the field after `name` if it is a text input, so that the return key skips no field. */
export function findNextInput(
  fields: RegisteredField[],
  name: string
): RegisteredField | undefined {
  const index = fields.findIndex((field) => field.name === name)
  const nextField = fields[index + 1]
  return nextField?.inputRef ? nextField : undefined
}

/** Measures the top of each field in `fields`, relative to `container`. */
export function measureFieldOffsets(fields: RegisteredField[], container: View): Promise<number[]> {
  const anchors = fields.flatMap((field) => field.anchorRef.current ?? [])
  return Promise.all(
    anchors.map(
      (anchor) =>
        new Promise<number>((resolve) => anchor.measureLayout(container, (_x, y) => resolve(y)))
    )
  )
}
