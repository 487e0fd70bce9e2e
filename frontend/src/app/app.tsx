import { useEffect, type ReactNode } from 'react'
import * as SplashScreen from 'expo-splash-screen'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { DeviceContext } from '@/platform/device_context'
import type { DeviceServices } from '@/platform/device_services'
import { RuntimeContext } from '@/sync/hooks/use_runtime'
import { useAppFonts } from '@/theme/use_app_fonts'

import type { AppConfig } from './app_config'
import { CrashBoundary } from './crash_boundary'
import { CrashPage } from './crash_page'
import { SessionRoot } from './session_root'
import { useRuntimeLoader } from './use_runtime_loader'

interface AppProps {
  device: DeviceServices
  config: AppConfig
}

export function App({ device, config }: AppProps): ReactNode {
  const areFontsLoaded = useAppFonts()
  const { runtime, hasFailed, retry } = useRuntimeLoader(device, config)
  const isReady = areFontsLoaded && (runtime !== null || hasFailed)

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <CrashBoundary crashReporter={device.crashReporter}>
            {runtime ? (
              <RuntimeContext value={runtime}>
                <SessionRoot />
              </RuntimeContext>
            ) : (
              <CrashPage onRetry={retry} />
            )}
          </CrashBoundary>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
