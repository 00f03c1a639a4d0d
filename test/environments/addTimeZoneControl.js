const DEFAULT_TIME_ZONE = 'Asia/Jerusalem';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Extends a Jest environment with `global.setTimeZone(timeZone)`. A test cannot
 * set TZ itself, because its `process.env` is a copy.
 */
module.exports = function addTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      setTimeZone(DEFAULT_TIME_ZONE);
      this.global.setTimeZone = setTimeZone;
    }
  };
};
