import { createHTML } from 'react-native-pell-rich-editor';

import type { EditorLook } from './types';

const POLICY = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">`;

// The page wraps a new note's first letter in a paragraph. Doing so while a keyboard composes
// commits the draft, which then comes twice: "HHello". The library has no option for this.
const IS_FIRST_LETTER = '(anchorNode === void 0 || anchorNode === content)';

/** The editor's own page, with a policy that lets it load nothing. */
export function editorPage({ fontSize, ...colours }: EditorLook): string {
  return createHTML({
    ...colours,
    contentCSSText: `font: ${fontSize}px/1.4 -apple-system, Roboto, sans-serif; padding: 12px;`,
    pasteAsPlainText: true,
    useContainer: false,
    autoCapitalize: 'sentences',
    autoCorrect: true,
  })
    .replace('<head>', `<head>${POLICY}`)
    .replace(IS_FIRST_LETTER, `!compositionStatus && ${IS_FIRST_LETTER}`);
}
