import { createHTML } from 'react-native-pell-rich-editor';

import type { EditorLook } from './types';

const POLICY = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">`;

/** The editor's own page, with a policy that lets it load nothing. */
export function editorPage({ fontSize, ...colours }: EditorLook): string {
  return createHTML({
    ...colours,
    contentCSSText: `font: ${fontSize}px/1.4 -apple-system, Roboto, sans-serif; padding: 12px;`,
    pasteAsPlainText: true,
    useContainer: false,
    autoCapitalize: 'sentences',
    autoCorrect: true,
  }).replace('<head>', `<head>${POLICY}`);
}
