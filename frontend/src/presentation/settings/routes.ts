import { type ScreenDefinition } from '../navigation/screen_definition'

export type SettingsRoutes = Record<never, never>

export const SETTINGS_SCREENS: ScreenDefinition[] = []
