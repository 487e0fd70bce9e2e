import type { DeviceServices } from '@/platform/device_services'
import type { LocalImage, PickedFile, PickResult } from '@/platform/media_picker'

import type { CredentialIssuer } from '../../dev/fakes/credential_issuer'
import { DEFAULT_DEVICE_SCRIPT, type DeviceScript } from '../../dev/fakes/device_script'
import { createFakeServices, type FakeServices } from '../../dev/fakes/fake_services'
import type { HttpTransport } from '../../dev/fakes/http_transport'
import { createMemoryTable } from '../../dev/fakes/table'
import { sendNodeRequest } from './node_transport'
import { SAMPLE_IMAGE } from './sample_image'

const FILE_URI_PREFIX = 'memory:///'

export interface TestScript extends DeviceScript {
  pickedPortrait: PickResult<LocalImage>
  pickedImages: PickResult<LocalImage[]>
  pickedPdf: PickResult<PickedFile>
  /** The document that `PdfView` finds at any URI. */
  pdf: { pageCount: number; password?: string } | 'unreadable'
}

export interface FakeDeviceOptions extends Partial<TestScript> {
  /** Replaces real HTTP for uploads and downloads. */
  sendRequest?: HttpTransport
}

export interface HeadlessDevice
  extends FakeServices, Pick<DeviceServices, 'mediaPicker' | 'imageEditor'> {
  script: TestScript
}

const localIssuer: CredentialIssuer = {
  issueIdentityToken: async (provider, email, nonce) => `${provider}:${email}:${nonce}`,
  issueReceipt: async (productId, householdId) => ({
    store: 'apple',
    receipt: `${productId}:${householdId}`
  })
}

/** Every in-memory stand-in except the views, so that it also runs in plain Node. */
export function createHeadlessDevice(options: FakeDeviceOptions = {}): HeadlessDevice {
  const { sendRequest = sendNodeRequest, ...scriptOverrides } = options
  const script: TestScript = {
    ...DEFAULT_DEVICE_SCRIPT,
    pickedPortrait: { status: 'picked', value: SAMPLE_IMAGE },
    pickedImages: { status: 'picked', value: [SAMPLE_IMAGE] },
    pickedPdf: { status: 'cancelled' },
    pdf: { pageCount: 1 },
    ...scriptOverrides
  }

  const services: FakeServices = createFakeServices({
    script,
    sendRequest,
    createTable: createMemoryTable,
    issuer: localIssuer,
    uriCodec: {
      createUri: (path) => FILE_URI_PREFIX + path,
      readUri: async (uri) =>
        uri.startsWith('data:')
          ? new Uint8Array(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'))
          : services.files.readPath(uri.replace(FILE_URI_PREFIX, ''))
    }
  })

  return {
    ...services,
    script,
    mediaPicker: {
      pickPortrait: async () => script.pickedPortrait,
      pickImages: async () => script.pickedImages,
      pickPdf: async () => script.pickedPdf
    },
    imageEditor: {
      async createJpeg(imageUri) {
        await services.files.readBytes(imageUri)
        return { ...SAMPLE_IMAGE, uri: imageUri }
      }
    }
  }
}
