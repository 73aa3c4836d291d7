const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const missing = Object.values(files).filter((file) => !existsSync(join(__dirname, file)));

if (missing.length === 1) {
  throw new Error(
    `Crashlytics needs both of Firebase's files. Add ${missing[0]} in mobile/.`
  );
}

/** Null without Firebase's files, and then the app is built with no Firebase in it. */
module.exports = missing.length === 0 ? files : null;
