const { existsSync } = require('node:fs');
const { env } = require('node:process');

const { withDangerousMod } = require('expo/config-plugins');

function assertHttpsApiUrl() {
  const apiUrl = env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build; its value is "${apiUrl}".`,
    );
  }
}

function withPlatformVariables(config, platform, fileVariableName) {
  const filePath = env[fileVariableName] ?? '';
  const hasFile = existsSync(filePath);
  if (hasFile) config[platform].googleServicesFile = filePath;

  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      assertHttpsApiUrl();
      if (!hasFile) {
        throw new Error(
          `${fileVariableName} must be the path of the Firebase service file in a release build.`,
        );
      }
      return modConfig;
    },
  ]);
}

/**
 * Applies the variables of a release build. Only the prebuild fails on a missing one, because EAS CLI also
 * evaluates the config on the developer's computer, where secret file variables do not exist.
 */
module.exports = function withReleaseVariables(config) {
  const androidConfig = withPlatformVariables(config, 'android', 'GOOGLE_SERVICES_JSON');
  return withPlatformVariables(androidConfig, 'ios', 'GOOGLE_SERVICE_INFO_PLIST');
};
