import { type ScreenDefinition } from '../navigation/screen_definition'

export type DocumentRoutes = Record<never, never>

export const DOCUMENT_SCREENS: ScreenDefinition[] = []
