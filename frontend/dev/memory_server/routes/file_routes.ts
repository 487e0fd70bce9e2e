import type { Schemas } from '@/domain/records'

import { createNotFoundError } from '../http_error'
import { defineRoute, type FileContent, type Route } from '../route'

export const fileRoutes: Route[] = [
  {
    method: 'post',
    path: '/files',
    status: 201,
    handle({ body }, { files }): Schemas['StoredFile'] {
      const { key, file } = body as { key: string; file: FileContent }
      const contentType = file.contentType as Schemas['StoredFile']['content_type']
      files.set(key, file)
      return { key, content_type: contentType, bytes: file.bytes.length, pages: null }
    }
  },

  defineRoute('get', '/files/{key}', ({ params }, { files }) => {
    const file = files.get(params.key ?? '')
    if (!file) throw createNotFoundError()
    return file
  })
]
