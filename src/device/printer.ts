import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Paper } from '../core/report/paper';

export type Printer = {
  /** Android takes its margins from the page's CSS. iOS takes them from the call. */
  needsCssPaper: boolean;
  /** Returns the address of a PDF with a random name. */
  print: (html: string, paper: Paper) => Promise<string>;
};

export const phonePrinter: Printer = {
  needsCssPaper: Platform.OS === 'android',
  async print(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android scales the report by the phone's text size.
    return (await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri;
  },
};
