import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import { registerRootComponent } from 'expo'

import { isWideWindow, showPhoneFrame } from './phone_frame'

function loadModuleScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { type: 'module', src, onload, onerror })
    )
  })
}

/** Skia must load before the app's modules. PDF.js loads now so that it also works offline. */
async function startPreview(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` }),
    loadModuleScript('/pdf.min.mjs'),
    loadModuleScript('/pdf.worker.min.mjs')
  ])
  const { PreviewApp } = await import('./preview_app')
  registerRootComponent(PreviewApp)
}

if (isWideWindow()) showPhoneFrame()
else void startPreview()
