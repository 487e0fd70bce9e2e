import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import House from 'lucide-react-native/icons/house'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AgendaPage } from '@/presentation/agenda/pages/agenda_page'
import { TabBar } from '@/presentation/components/tab_bar'
import { HomePage } from '@/presentation/home/pages/home_page'
import { HouseholdPage } from '@/presentation/household/pages/household_page'
import type { TabRoutes } from '@/presentation/navigation/root_routes'
import { PetsPage } from '@/presentation/pets/pages/pets_page'
import { SettingsPage } from '@/presentation/settings/pages/settings_page'
import { useHousehold } from '@/sync/hooks/use_household'

const Tabs = createBottomTabNavigator<TabRoutes>()

const TABS = [
  { name: 'Home', titleKey: 'home', Icon: House, component: HomePage },
  { name: 'Agenda', titleKey: 'agenda', Icon: CalendarDays, component: AgendaPage },
  { name: 'Pets', titleKey: 'pets', Icon: PawPrint, component: PetsPage },
  { name: 'Household', titleKey: 'household', Icon: Users, component: HouseholdPage },
  { name: 'Settings', titleKey: 'settings', Icon: Settings, component: SettingsPage }
] as const

export function MainTabs(): ReactNode {
  const { t } = useTranslation()
  const { household } = useHousehold()

  return (
    <Tabs.Navigator
      key={household.id}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, titleKey, Icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${titleKey}`),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />
          }}
        />
      ))}
    </Tabs.Navigator>
  )
}
