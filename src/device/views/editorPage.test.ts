import { editorPage } from './editorPage';

jest.mock('react-native-webview', () => ({}));

test('the editor’s page may load nothing', () => {
  expect(editorPage({ fontSize: 16 })).toMatch(/<head><meta [^>]*content="default-src 'none';/);
});

test('the editor’s page pastes as plain text', () => {
  expect(editorPage({ fontSize: 16 })).toMatch(/if \(true\) \{\s*\/\/ cancel paste/);
});
