import { type ScreenDefinition } from '../navigation/screen_definition'

export type ExpenseRoutes = Record<never, never>

export const EXPENSE_SCREENS: ScreenDefinition[] = []
