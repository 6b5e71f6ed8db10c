import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always adds `fetch`. Lanyard uses no mode, and Apple rejects unused ones. */
const withoutBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });

export default withoutBackgroundModes;
