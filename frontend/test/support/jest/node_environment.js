const { TestEnvironment } = require('jest-environment-node')
const { WebSocket } = require('ws')

const { withTimeZone } = require('./with_time_zone')

module.exports = class NodeEnvironment extends withTimeZone(TestEnvironment) {
  async setup() {
    await super.setup()
    this.global.WebSocket = WebSocket
  }
}
