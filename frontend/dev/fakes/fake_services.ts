import type { DeviceServices } from '@/platform/device_services'

import type { CredentialIssuer } from './credential_issuer'
import { createDeviceCalls, type DeviceCalls, type DeviceScript } from './device_script'
import { createFakeBilling, type FakeBilling } from './fake_billing'
import { createFakeFiles, type FakeFiles, type UriCodec } from './fake_files'
import { createFakeIdentity } from './fake_identity'
import { createFakeNetwork, type FakeNetwork } from './fake_network'
import { createFakeNotifications, type FakeNotifications } from './fake_notifications'
import { createFakeSecrets, createFakeStorage } from './fake_storage'
import type { HttpTransport } from './http_transport'
import type { TableFactory } from './table'

type ViewName = 'DateTimePicker' | 'CameraView' | 'QrScannerView' | 'PdfView'

/** The stand-ins that tests and the browser preview share. None imports React Native. */
export interface FakeServices extends Omit<
  DeviceServices,
  ViewName | 'mediaPicker' | 'imageEditor'
> {
  calls: DeviceCalls
  network: FakeNetwork
  notifications: FakeNotifications
  files: FakeFiles
  billing: FakeBilling
}

export interface FakeEnvironment {
  script: DeviceScript
  createTable: TableFactory
  uriCodec: UriCodec
  sendRequest: HttpTransport
  issuer: CredentialIssuer
}

export function createFakeServices(environment: FakeEnvironment): FakeServices {
  const { script, createTable, uriCodec, sendRequest, issuer } = environment
  const calls = createDeviceCalls()
  const network = createFakeNetwork()
  const files = createFakeFiles(createTable('files'), uriCodec, async (request) => {
    if (!network.isConnected()) throw new Error(`The network is disconnected: ${request.url}`)
    return sendRequest(request)
  })

  return {
    calls,
    network,
    files,
    zipArchiver: files,
    storage: createFakeStorage(createTable('storage')),
    secrets: createFakeSecrets(createTable('secrets')),
    notifications: createFakeNotifications(createTable('notifications'), script, calls),
    identity: createFakeIdentity(script, issuer),
    billing: createFakeBilling(createTable('subscriptions'), script, calls, issuer),
    textRecognizer: { recognizeText: async () => script.recognizedText },
    crashReporter: { reportCrash: (error) => void calls.crashes.push(error) },
    camera: {
      getPermission: async () => script.cameraPermission,
      async requestPermission() {
        if (script.cameraPermission === 'undetermined')
          script.cameraPermission = script.promptAnswer
        return script.cameraPermission
      }
    },
    links: {
      async openUrl(url) {
        if (!script.canOpenUrls) throw new Error(`No app handles the URL ${url}`)
        calls.openedUrls.push(url)
      },
      openWebPage: async (url) => void calls.openedWebPages.push(url),
      openAppSettings: async () => void calls.openedSettings.push('app')
    },
    shareSheet: {
      shareText: async (text) => void calls.sharedTexts.push(text),
      async shareFile(file) {
        await files.readPath(file.path)
        calls.sharedFiles.push(file)
      }
    }
  }
}
