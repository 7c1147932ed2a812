const { existsSync } = require('node:fs');
const path = require('node:path');

const IOS_FIREBASE_FILE = './GoogleService-Info.plist';
const ANDROID_FIREBASE_FILE = './google-services.json';

/** Firebase is linked only when the project root holds both files, because its build steps fail without them. */
function hasFirebaseFiles() {
  return [IOS_FIREBASE_FILE, ANDROID_FIREBASE_FILE].every((file) =>
    existsSync(path.join(__dirname, '..', file)),
  );
}

module.exports = { ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE, hasFirebaseFiles };
