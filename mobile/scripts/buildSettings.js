const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const envPath = path.join(__dirname, '../.env');

const settingNames = [
  'API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
  'BUGSNAG_API_KEY',
  'BUGSNAG_NOTIFY_URL',
];

/** Returns each setting from the environment or else from .env, as react-native-dotenv does. */
function readBuildSettings() {
  const fileValues = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
  return Object.fromEntries(
    settingNames.map(name => [name, process.env[name] || fileValues[name] || '']),
  );
}

/** Returns a message for the first invalid setting, or null. */
function findSettingError({ API_URL, BUGSNAG_API_KEY, BUGSNAG_NOTIFY_URL }, isRelease) {
  if (!/^https?:\/\/\S+$/.test(API_URL)) {
    return "API_URL must be the server's address: copy mobile/.env.example to mobile/.env.";
  }
  if (isRelease && !API_URL.startsWith('https://')) {
    return 'API_URL must start with https:// in a release build.';
  }
  if (BUGSNAG_API_KEY && !BUGSNAG_NOTIFY_URL.startsWith('https://')) {
    return 'BUGSNAG_API_KEY needs BUGSNAG_NOTIFY_URL, an https endpoint in the EU.';
  }
  return null;
}

module.exports = { readBuildSettings, findSettingError };
