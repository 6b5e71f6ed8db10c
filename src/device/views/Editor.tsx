import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

import { editorPage } from './editorPage';
import type { EditorProps } from './types';

export default function Editor({
  ref,
  initialHtml,
  look,
  onChange,
  onFormatsChange,
}: EditorProps): ReactElement {
  const editor = useRef<RichEditor>(null);
  // The library reads its untyped `html` prop once, when it mounts.
  const [page] = useState(() => ({ html: editorPage(look) }));

  const latestHtml = useRef(initialHtml);
  const [load, setLoad] = useState({ count: 0, html: initialHtml });

  useImperativeHandle(ref, () => ({
    toggle: (format) => editor.current?.sendAction(format, 'result'),
  }));

  function listenToSelection(): void {
    editor.current?.registerToolbar((items) =>
      onFormatsChange(items.filter((item) => typeof item === 'string')),
    );
  }

  function handleChange(html: string): void {
    latestHtml.current = html;
    onChange(html);
  }

  // The system may end the page's process in the background, which leaves the web view dead.
  function handleProcessGone(): void {
    setLoad({ count: load.count + 1, html: latestHtml.current });
  }

  return (
    <RichEditor
      key={load.count}
      {...page}
      ref={editor}
      accessibilityLabel="Text"
      placeholder="Write something"
      initialContentHTML={load.html}
      editorStyle={look}
      useContainer={false}
      onChange={handleChange}
      onContentProcessDidTerminate={handleProcessGone}
      onRenderProcessGone={handleProcessGone}
      editorInitializedCallback={listenToSelection}
    />
  );
}
