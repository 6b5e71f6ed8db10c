import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import Editor from './Editor';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View {...props} />;
  }
  return { WebView };
});

const webView = () => screen.getByLabelText('Text');

function killPageProcess() {
  const { onContentProcessDidTerminate: ios, onRenderProcessGone: android } = webView().props;
  return act(() => Platform.select({ ios, android })());
}

beforeEach(() => render(<Editor initialHtml="Old" look={{ fontSize: 16 }} onChange={jest.fn()} />));

test('a web view whose process was killed is replaced', async () => {
  const dead = webView();

  await killPageProcess();

  expect(dead).not.toBeOnTheScreen();
});

test('the replacement is given the latest text', async () => {
  const data = JSON.stringify({ type: 'CONTENT_CHANGE', data: 'Latest' });
  await act(() => webView().props.onMessage({ nativeEvent: { data } }));

  await killPageProcess();
  await act(() => webView().props.onLoad());

  expect(mockPostMessage).toHaveBeenCalledWith(
    JSON.stringify({ type: 'content', name: 'setHtml', data: 'Latest' }),
  );
});
