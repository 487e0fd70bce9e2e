jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
require('react-native-reanimated').setUpTests()

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(844),
    measureFirstChildLayout: createLayout(844),
    measureItemLayout: createLayout(40)
  }
})

// The CommonJS build's worklets capture the whole react-native module. Metro uses src/, as here.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'))

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto')
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    randomUUID
  }
})

require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 })

// The test renderer has no native views, and the sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }))
