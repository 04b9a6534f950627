const { existsSync } = require('node:fs');

const { withDangerousMod } = require('expo/config-plugins');

function withPlatformChecks(config, platform, firebaseVariableName) {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
      if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
        throw new Error(
          `EXPO_PUBLIC_API_URL must be an https:// URL in a release build; its value is "${apiUrl}".`,
        );
      }

      const firebaseFilePath = modConfig[platform].googleServicesFile ?? '';
      if (!existsSync(firebaseFilePath)) {
        throw new Error(
          `${firebaseVariableName} must be the path of the Firebase service file in a release build; its value is "${firebaseFilePath}".`,
        );
      }
      return modConfig;
    },
  ]);
}

/**
 * Fails the prebuild when a variable is missing or invalid. app.config.ts cannot check them: EAS CLI also
 * evaluates it on the developer's computer, where secret file variables do not exist.
 */
module.exports = function withReleaseChecks(config) {
  const androidConfig = withPlatformChecks(config, 'android', 'GOOGLE_SERVICES_JSON');
  return withPlatformChecks(androidConfig, 'ios', 'GOOGLE_SERVICE_INFO_PLIST');
};
