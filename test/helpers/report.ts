import { decodeHTML } from 'entities/decode';

/** What a reader sees on the page, as one line. */
export function wordsOf(html: string) {
  return decodeHTML(html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')).replace(/\s+/g, ' ');
}

export function sharedReport(phone) {
  return wordsOf(phone.files.shared.at(-1).content);
}
