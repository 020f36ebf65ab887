/** Prints the validated settings as JSON for Gradle and Xcode. Pass "release" for a release build. */
const { version } = require('../app.json');
const { findSettingError, readBuildSettings } = require('./buildSettings');

const settings = readBuildSettings();
const error = findSettingError(settings, process.argv[2]?.toLowerCase() === 'release');
if (error) {
  console.error(`error: ${error}`);
  process.exit(1);
}
console.log(JSON.stringify({ ...settings, APP_VERSION: version }));
