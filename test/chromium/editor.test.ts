import { launchChromium } from '../../dev/chromium';
import { editorPage } from '../../src/device/views/editorPage';

jest.mock('react-native-webview', () => ({}));

let browser, page, keyboard;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

beforeEach(async () => {
  page = await browser.newPage();
  keyboard = await page.context().newCDPSession(page);
  await page.setContent(editorPage({ fontSize: 16 }));
  await page.click('#content');
  await pause();
});
afterEach(() => page.close());

/** Lets the page's own timers run, as they do between two keys. */
function pause() {
  return page.evaluate('new Promise((resolve) => setTimeout(resolve, 60))');
}

function showDraft(text: string) {
  const caret = { selectionStart: text.length, selectionEnd: text.length };
  return keyboard.send('Input.imeSetComposition', { text, ...caret });
}

function commit(text: string) {
  return keyboard.send('Input.insertText', { text });
}

/** Each key replaces the underlined draft. */
async function compose(...drafts: string[]) {
  for (const draft of drafts) {
    await showDraft(draft);
    await pause();
  }
}

async function noteText() {
  await pause();
  return page.innerText('#content');
}

test.each([
  ['Hello', ['H', 'He', 'Hel', 'Hell', 'Hello']],
  ['한', ['ㅎ', '하', '한']],
  ['日', ['h', 'ひ']],
])('composing “%s” in a new note writes it once', async (word, drafts) => {
  await compose(...drafts);
  await commit(word);

  expect(await noteText()).toBe(word);
});

test('a Korean key that ends the first syllable and starts the next is written once', async () => {
  await compose('ㅎ', '하', '한');
  await Promise.all([commit('한'), showDraft('ㄱ')]);
  await pause();
  await compose('그', '글');
  await commit('글');

  expect(await noteText()).toBe('한글');
});

test('composing in a note that was emptied writes the word once', async () => {
  await page.keyboard.type('a');
  await pause();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await pause();

  await compose('H', 'Hi');
  await commit('Hi');

  expect(await noteText()).toBe('Hi');
});

test('Enter after a composed first word starts a second line', async () => {
  await compose('H', 'Hi');
  await commit('Hi');
  await pause();

  await page.keyboard.type('\nthere');

  expect(await noteText()).toBe('Hi\nthere');
});

test('a composed first line can become a list', async () => {
  await compose('H', 'Hi');
  await commit('Hi');

  await page.evaluate(`postMessage('{"type":"unorderedList","name":"result"}', '*')`);

  expect(await page.innerText('#content li')).toBe('Hi');
});

test('a keyboard that doesn’t compose writes each letter once', async () => {
  await page.keyboard.type('Hello', { delay: 20 });

  expect(await noteText()).toBe('Hello');
});
