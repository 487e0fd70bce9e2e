import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import Pdf from 'react-native-pdf'

import type { DateTimePickerProps } from '@/platform/date_time_picker'
import { AndroidDateTimePicker } from '@/platform/native/android_date_time_picker'
import { ExpoQrScannerView } from '@/platform/native/expo_qr_scanner_view'
import { IosDateTimePicker } from '@/platform/native/ios_date_time_picker'
import { NativePdfView } from '@/platform/native/native_pdf_view'

jest.mock('expo-camera', () => ({ CameraView: () => null }))
jest.mock('react-native-pdf', () => () => null)
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}))

const PICKER_PROPS: DateTimePickerProps = {
  mode: 'date',
  value: '2027-03-01',
  title: 'Fecha',
  confirmLabel: 'Listo',
  cancelLabel: 'Cancelar',
  locale: 'es-CO',
  onConfirm: jest.fn(),
  onCancel: jest.fn()
}
const PICKER_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } }

beforeEach(() => jest.clearAllMocks())

describe('IosDateTimePicker', () => {
  test('confirms the initial date unchanged', () => {
    render(<IosDateTimePicker {...PICKER_PROPS} />)
    fireEvent.press(screen.getByText('Listo'))
    expect(PICKER_PROPS.onConfirm).toHaveBeenCalledWith('2027-03-01')
  })

  test('confirms the local date of a late evening', () => {
    render(<IosDateTimePicker {...PICKER_PROPS} />)
    const pickedDate = new Date(2027, 2, 5, 23, 30)
    fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', PICKER_EVENT, pickedDate)
    fireEvent.press(screen.getByText('Listo'))
    expect(PICKER_PROPS.onConfirm).toHaveBeenCalledWith('2027-03-05')
  })
})

describe('AndroidDateTimePicker', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open)

  test('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDateTimePicker {...PICKER_PROPS} />)
    screen.rerender(<AndroidDateTimePicker {...PICKER_PROPS} onCancel={jest.fn()} />)
    expect(openDialog).toHaveBeenCalledTimes(1)
  })

  test.each([
    [7, '07:05'],
    [21, '18:00']
  ])('with a maximum of 18:00, confirms hour %i as %s', (hour, expected) => {
    render(<AndroidDateTimePicker {...PICKER_PROPS} mode="time" value="08:00" maximum="18:00" />)
    openDialog.mock.lastCall?.[0].onValueChange?.(PICKER_EVENT, new Date(2001, 0, 15, hour, 5))
    expect(PICKER_PROPS.onConfirm).toHaveBeenCalledWith(expected)
  })
})

test.each([
  ['Password required or incorrect password.', 'onPasswordRequired'],
  ['Load pdf failed.', 'onError']
] as const)('NativePdfView reports "%s" through %s', (message, handlerName) => {
  const handlers = {
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onPasswordRequired: jest.fn(),
    onError: jest.fn()
  }
  render(<NativePdfView uri="file:///document.pdf" {...handlers} />)
  fireEvent(screen.UNSAFE_getByType(Pdf), 'error', new Error(message))
  expect(handlers[handlerName]).toHaveBeenCalledTimes(1)
})

test('ExpoQrScannerView reports a code that stays in view once', () => {
  const onScan = jest.fn()
  render(<ExpoQrScannerView onScan={onScan} />)
  for (const data of ['first', 'first', 'second']) {
    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data })
  }
  expect(onScan.mock.calls).toEqual([['first'], ['second']])
})
