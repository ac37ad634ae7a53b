import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'cy.bounatsa.app';
const NAVY = '#0b2f4f';
const BLUE = '#0073ad';
const NOTIFICATION_ICON = './assets/icons/notification.png';

const LOCATION_USAGE = {
  en: 'Bounatsa uses your position to check closed zones, to tag catches and to show where you are in an emergency. It stays on your phone unless you share it.',
  el: 'Η εφαρμογή Bounatsa χρησιμοποιεί τη θέση σας για τον έλεγχο απαγορευμένων ζωνών, για την καταγραφή των ψαριών σας και για να δείχνει πού βρίσκεστε σε ώρα ανάγκης. Η θέση μένει στο τηλέφωνό σας, εκτός αν τη μοιραστείτε.',
};

const config: ExpoConfig = {
  name: 'Bounatsa',
  slug: 'bounatsa',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BLUE,
  icon: './assets/icons/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_USAGE.en } },
    el: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_USAGE.el } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    // Lets zone alerts, trip reminders and timer cues through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A cloud backup would copy the coordinates of every catch off the phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/icons/adaptive-background.png',
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Without it, Android 12 and later deliver timer cues late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one is listed before expo-notifications in order to run after it.
    './plugins/withoutPushEntitlement',
    './plugins/withStorageCapacity',
    '@maplibre/maplibre-react-native',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // An app built with the iOS 27 SDK terminates at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'el'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        // A trip starts in the foreground, so it continues on a locked screen without the "always" permission.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: BLUE,
        sounds: ['hold', 'warning', 'recovery', 'done'].map((cue) => `./assets/sounds/cue_${cue}.wav`),
      },
    ],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: NAVY }],
  ],
};

export default config;
