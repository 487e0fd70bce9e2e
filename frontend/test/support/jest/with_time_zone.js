const DEFAULT_TIME_ZONE = 'America/Bogota'

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone
}

/**
 * Extends a Jest environment so that every test starts in `DEFAULT_TIME_ZONE`. A test only sees a
 * copy of `process.env`, so the environment exposes the setter that `setTimeZone` calls.
 */
exports.withTimeZone = (BaseEnvironment) =>
  class extends BaseEnvironment {
    async setup() {
      await super.setup()
      setProcessTimeZone(DEFAULT_TIME_ZONE)
      this.global.setProcessTimeZone = setProcessTimeZone
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') setProcessTimeZone(DEFAULT_TIME_ZONE)
    }
  }
