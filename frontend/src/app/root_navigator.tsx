import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useState, type ReactNode } from 'react'

import { InviteLinkHandler } from '@/presentation/household/components/invite_link_handler'
import { MembershipNotices } from '@/presentation/household/components/membership_notices'
import type { RootRoutes } from '@/presentation/navigation/root_routes'
import type { Stage } from '@/presentation/navigation/screen_definition'
import { UpdateRequiredPage } from '@/presentation/sync/pages/update_required_page'
import { useRuntimeState } from '@/sync/hooks/use_runtime'
import { navigationTheme } from '@/theme/navigation_theme'

import { HouseholdEffects } from './household_effects'
import { navigationRef } from './navigation_ref'
import { SCREENS } from './screens'

const Stack = createNativeStackNavigator<RootRoutes>()

/** iOS 26 goes back on a right swipe anywhere, which competes with the book's and charts' drags. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

interface RootNavigatorProps {
  stage: Stage
}

export function RootNavigator({ stage }: RootNavigatorProps): ReactNode {
  const outdatedError = useRuntimeState((state) => state.outdatedError)
  const [isReady, setIsReady] = useState(false)
  const isInteractive = isReady && !outdatedError

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {outdatedError ? (
          <Stack.Screen name="UpdateRequired">
            {() => (
              <UpdateRequiredPage error={outdatedError} hasHousehold={stage === 'household'} />
            )}
          </Stack.Screen>
        ) : (
          SCREENS.filter((screen) => screen.stages.includes(stage)).map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} navigationKey={stage} />
          ))
        )}
      </Stack.Navigator>
      {isInteractive && <InviteLinkHandler stage={stage} />}
      {isInteractive && stage !== 'signed_out' && <MembershipNotices />}
      {isInteractive && stage === 'household' && <HouseholdEffects />}
    </NavigationContainer>
  )
}
