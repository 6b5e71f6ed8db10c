import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Paper } from '../core/report/paper';

export type Printer = {
  /** Android takes its margins from the page's CSS. iOS takes them from the call. */
  needsCssPaper: boolean;
  /** How large it prints a CSS point. iOS's WebKit prints 1.25 pixels to the point, not 4/3. */
  scale: number;
  /** Returns the PDF in base64. In Expo Go on Android, its file is out of the app's reach. */
  print: (html: string, paper: Paper) => Promise<string>;
};

export const phonePrinter: Printer = {
  needsCssPaper: Platform.OS === 'android',
  scale: Platform.OS === 'ios' ? 16 / 15 : 1,
  async print(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android scales the report by the phone's text size.
    const { base64 } = await printToFileAsync({
      html,
      width,
      height,
      margins,
      textZoom: 100,
      base64: true,
    });
    if (!base64) throw new Error('The printer returned no PDF.');
    return base64;
  },
};
