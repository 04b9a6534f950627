// A development build does not link Firebase, whose Xcode build phase needs GoogleService-Info.plist.
const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies:
    process.env.APP_VARIANT === 'development'
      ? { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED }
      : {},
};
