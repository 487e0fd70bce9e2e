import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Portal, ThemeProvider } from 'react-native-paper'

import { i18n } from '@/i18n/i18n'
import { paperTheme } from '@/theme/paper_theme'

import { ConfirmProvider } from './confirm_provider'
import { ModalBackground } from './modal_background'
import { SnackbarProvider } from './snackbar_provider'
import { useOpenLayerCount } from './use_modal_layer'

interface UiProviderProps {
  children: ReactNode
}

/** Provides translations and the theme, and stacks sheets, snackbars and dialogs in that order. */
export function UiProvider({ children }: UiProviderProps): ReactElement {
  const hasOpenLayer = useOpenLayerCount((count) => count > 0)

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={paperTheme}>
        <StatusBar style="light" />
        <ConfirmProvider>
          <SnackbarProvider>
            <Portal.Host>
              <ModalBackground isCovered={hasOpenLayer}>{children}</ModalBackground>
            </Portal.Host>
          </SnackbarProvider>
        </ConfirmProvider>
      </ThemeProvider>
    </I18nextProvider>
  )
}
