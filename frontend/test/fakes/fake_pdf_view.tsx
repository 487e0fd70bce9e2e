import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { Text } from 'react-native'

import type { PdfViewProps } from '@/platform/pdf_view'

import type { TestScript } from './headless_device'

interface FakePdfViewProps extends PdfViewProps {
  pdf: TestScript['pdf']
}

export function FakePdfView({ pdf, uri, password, ...handlers }: FakePdfViewProps): ReactElement {
  const loadDocument = useEffectEvent(() => {
    if (pdf === 'unreadable') handlers.onError()
    else if (pdf.password && pdf.password !== password) handlers.onPasswordRequired()
    else handlers.onLoad(pdf.pageCount)
  })
  useEffect(() => loadDocument(), [uri, password])
  return <Text testID="pdf-view">{uri}</Text>
}
