import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

import type { RootRoutes } from './root_routes'

/** How far the user has got. Each stage has its own screens and opens on the first of them. */
export type Stage = 'signed_out' | 'consent' | 'first_sync' | 'no_household' | 'household'

export type PageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>

export interface ScreenDefinition {
  name: keyof RootRoutes
  component: ComponentType
  stages: Stage[]
}

export function defineScreen<Name extends keyof RootRoutes>(
  name: Name,
  component: ComponentType<PageProps<Name>>,
  stages: Stage[] = ['household']
): ScreenDefinition {
  return { name, component: component as ComponentType, stages }
}
