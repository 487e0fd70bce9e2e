import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { subscribe, zip } from 'react-native-zip-archive'

import type { FileStore } from '@/platform/file_store'
import { nativeShareSheet } from '@/platform/native/native_share_sheet'
import { nativeZipArchiver } from '@/platform/native/native_zip_archiver'

import { createMockedFileStore } from './mocks/file_system'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-blob-util', () => ({ config: jest.fn() }))
jest.mock('react-native-zip-archive', () => ({
  zip: jest.fn(),
  subscribe: jest.fn(() => ({ remove: jest.fn() }))
}))

let files: FileStore
beforeEach(() => {
  files = createMockedFileStore()
})

describe('shareFile', () => {
  test.each([
    ['Ñoño 🐶.pdf', 'Ñoño 🐶.pdf'],
    ['../Hemograma 1/2: "urgente".pdf', 'Hemograma 1 2 urgente.pdf'],
    ['???.pdf', 'AlPelo.pdf'],
    [`${'🐶'.repeat(120)}.pdf`, `${'🐶'.repeat(60)}.pdf`]
  ])('shares a copy of %s under a valid name', async (fileName, expected) => {
    await files.writeText('document.pdf', '%PDF')
    await nativeShareSheet.shareFile({
      path: 'document.pdf',
      fileName,
      contentType: 'application/pdf'
    })
    const sharedUri = jest.mocked(shareAsync).mock.lastCall?.[0] ?? ''
    expect(decodeURIComponent(sharedUri)).toBe(`file:///mock/cache/shared/${expected}`)
  })

  test.each(['deleteTemporaryFiles', 'deleteSharedCopy'])(
    'leaves a copy that %s removes',
    async (method) => {
      await files.writeText('export.zip', 'PK')
      await nativeShareSheet.shareFile({
        path: 'export.zip',
        fileName: 'AlPelo.zip',
        contentType: 'application/zip'
      })
      const copy = new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '')
      expect(copy.exists).toBe(true)

      await files[method]()

      expect(copy.exists).toBe(false)
    }
  )
})

describe('createZip', () => {
  beforeEach(() => {
    jest.mocked(zip).mockImplementation(async (source, target) => {
      jest.mocked(subscribe).mock.lastCall?.[0]({ progress: 0.5, filePath: target })
      new File(`file://${target}`).write(`archive of ${source}`)
      return target
    })
  })

  test("stores the directory's archive at zipPath", async () => {
    await nativeZipArchiver.createZip('my export', 'archives/export.zip', jest.fn())
    const archive = new File((await files.getUri('archives/export.zip')) ?? '')
    expect(await archive.text()).toBe('archive of /mock/document/my export')
  })

  test('reports progress', async () => {
    const onProgress = jest.fn()
    await nativeZipArchiver.createZip('export', 'export.zip', onProgress)
    expect(onProgress).toHaveBeenCalledWith(0.5)
  })
})
