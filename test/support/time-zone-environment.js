const process = require("node:process");
const { TestEnvironment } = require("jest-environment-node");

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy, so it cannot set TZ. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = "UTC";
    this.global.setTimeZone = (timeZone) => (process.env.TZ = timeZone);
  }
};
