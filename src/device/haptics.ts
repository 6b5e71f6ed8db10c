import { selectionAsync } from 'expo-haptics';

export type Haptics = { tick: () => Promise<void> };

export const phoneHaptics: Haptics = { tick: selectionAsync };
