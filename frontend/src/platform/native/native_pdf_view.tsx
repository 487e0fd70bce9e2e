import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'

import { colors, spacing } from '@/theme/tokens'

import type { PdfViewProps } from '../pdf_view'

const FIT_WIDTH = 0

/** react-native-pdf has no error codes; both of its native views send this message. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password'

export function NativePdfView(props: PdfViewProps): ReactElement {
  return (
    <Pdf
      // On iOS the view reloads for a new source but not for a new password.
      key={props.password}
      source={{ uri: props.uri }}
      password={props.password}
      fitPolicy={FIT_WIDTH}
      spacing={spacing.md}
      trustAllCerts={false}
      style={styles.viewer}
      onLoadComplete={(pageCount) => props.onLoad(pageCount)}
      onPageChanged={(pageNumber) => props.onPageChange(pageNumber)}
      onError={(error) =>
        String(error).includes(PASSWORD_ERROR_MESSAGE)
          ? props.onPasswordRequired()
          : props.onError()
      }
    />
  )
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: colors.transparent } })
