import type { ExpoConfig } from 'expo/config';

const ICONS = './src/assets/icons';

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
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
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
