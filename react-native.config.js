const { hasFirebaseFiles } = require('./plugins/firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
