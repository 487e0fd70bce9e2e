const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')
const { WebSocket } = require('ws')

const { withTimeZone } = require('./with_time_zone')

module.exports = class PlatformEnvironment extends withTimeZone(ReactNativeEnvironment) {
  async setup() {
    await super.setup()
    this.global.CanvasKit = await initializeCanvasKit({})
    this.global.WebSocket = WebSocket
  }
}
