import { createNavigationContainerRef } from '@react-navigation/native'

import type { RootRoutes } from '@/presentation/navigation/root_routes'

/** The root navigator, for code that runs outside React. */
export const navigationRef = createNavigationContainerRef<RootRoutes>()
