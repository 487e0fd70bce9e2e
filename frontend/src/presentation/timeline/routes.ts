import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { TimelinePage } from './pages/timeline_page'

export type TimelineRoutes = {
  Timeline: { petId: string }
}

export const TIMELINE_SCREENS: ScreenDefinition[] = [defineScreen('Timeline', TimelinePage)]
