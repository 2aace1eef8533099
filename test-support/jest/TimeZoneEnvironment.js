const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the time zone of its docblock, such as
 * `@jest-environment-options {"timeZone": "Europe/Berlin"}`. A test cannot set TZ itself, because
 * its process.env is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.originalTimeZone = process.env.TZ;
  }

  async setup() {
    await super.setup();
    if (this.timeZone) process.env.TZ = this.timeZone;
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
