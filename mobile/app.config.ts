import type { ExpoConfig } from 'expo/config';

// Expo compiles only this file, so it cannot import constants/colors.ts.
const BRAND_COLOR = '#1C98ED';
const APPLICATION_ID = 'app.hongdee.tenant';

const ENGLISH_IOS_TEXTS = {
  CFBundleDisplayName: 'Hongdee',
  NSCameraUsageDescription:
    'Hongdee uses the camera to photograph transfer slips and things that need repair.',
  NSPhotoLibraryUsageDescription:
    'Hongdee sends the office only the slips and repair photos that you choose.',
  NSPhotoLibraryAddUsageDescription:
    'Hongdee saves the PromptPay QR to your photos, so your bank app can scan it.',
};

const THAI_IOS_TEXTS: typeof ENGLISH_IOS_TEXTS = {
  CFBundleDisplayName: 'ห้องดี',
  NSCameraUsageDescription: 'ห้องดีใช้กล้องเพื่อถ่ายสลิปโอนเงินและจุดที่ต้องการแจ้งซ่อม',
  NSPhotoLibraryUsageDescription: 'ห้องดีจะส่งเฉพาะสลิปและรูปแจ้งซ่อมที่คุณเลือกให้หอพัก',
  NSPhotoLibraryAddUsageDescription: 'ห้องดีจะบันทึก QR พร้อมเพย์ลงในคลังรูปภาพ เพื่อใช้สแกนจ่ายในแอปธนาคาร',
};

const RELEASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase's Swift packages need dynamic frameworks.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  // Mods run in reverse order, so this one reports a missing variable before a Firebase plugin fails.
  './plugins/with-release-variables',
];

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Hongdee',
  slug: 'hongdee',
  scheme: 'hongdee',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: { ios: ENGLISH_IOS_TEXTS, android: { app_name: ENGLISH_IOS_TEXTS.CFBundleDisplayName } },
    th: { ios: THAI_IOS_TEXTS, android: { app_name: THAI_IOS_TEXTS.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...ENGLISH_IOS_TEXTS,
      // A development build reaches Metro and the API by HTTP. Android's debug manifest allows the same.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopmentBuild },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    allowBackup: false,
    // react-native-keyboard-controller needs `adjustResize`.
    softwareKeyboardLayoutMode: 'resize',
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'th'] }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    // Its rules also keep files and databases out of a phone-to-phone transfer, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BRAND_COLOR },
    ],
    ...(isDevelopmentBuild ? [] : RELEASE_PLUGINS),
  ],
};

export default config;
