import type { ExpoConfig } from 'expo/config';

// Both stores want a higher number with each upload.
const BUILD_NUMBER = 2;

const ICONS = './src/assets/icons';

const mapsKey: string | undefined = process.env.GOOGLE_MAPS_API_KEY;

// What the libraries declare in their own privacy manifests, which Apple can miss in a static pod.
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Lanyard',
  slug: 'lanyard',
  version: '2.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ICONS}/icon.png`,
  ios: {
    bundleIdentifier: 'app.lanyard.attendance',
    buildNumber: String(BUILD_NUMBER),
    // The keychain and the PIN's hash use only the system's own cryptography.
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: 'app.lanyard.attendance',
    versionCode: BUILD_NUMBER,
    // Keeps the records out of Google's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ICONS}/adaptive.png`,
      monochromeImage: `${ICONS}/monochrome.png`,
      backgroundColor: '#2a5cd6',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { hasMapsKey: Boolean(mapsKey) },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lanyard uses your location to place your office and to see whether you are there. It stays on this phone.',
        locationAlwaysAndWhenInUsePermission:
          'Auto mode uses your location in the background to notice when you reach or leave your office. Your location is never stored or sent.',
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      { icon: `${ICONS}/notification.png`, color: '#2a5cd6', enableRemoteNotifications: false },
    ],
    // These embed the two fonts, so that launch doesn't wait to load them.
    ['expo-font', { fonts: ['./src/assets/fonts/Fredoka-Medium.ttf'] }],
    '@react-native-vector-icons/ionicons',
    // Its own backup rules would leave the database behind on a move to a new phone.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withDeviceTransfer',
    './plugins/withoutBackgroundModes',
    ['./plugins/withAccentColor', { light: '#2a5cd6', dark: '#6ea8fe' }],
    // The words are English, so an Arabic or Hebrew phone must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-splash-screen',
      {
        image: `${ICONS}/splash.png`,
        imageWidth: 140,
        backgroundColor: '#f8f5f2',
        dark: { backgroundColor: '#0f1117' },
      },
    ],
  ],
};

export default config;
