import type { ExpoConfig } from 'expo/config';

const ICONS = './src/assets/icons';

const mapsKey: string | undefined = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Lanyard',
  slug: 'lanyard',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ICONS}/icon.png`,
  ios: { bundleIdentifier: 'app.lanyard.attendance' },
  android: {
    package: 'app.lanyard.attendance',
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
    ['expo-secure-store', { faceIDPermission: false }],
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
