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

  useImperativeHandle(ref, () => ({
    toggle: (format) => editor.current?.sendAction(format, 'result'),
  }));

  function listenToSelection(): void {
    editor.current?.registerToolbar((items) =>
      onFormatsChange(items.filter((item) => typeof item === 'string')),
    );
  }

  return (
    <RichEditor
      {...page}
      ref={editor}
      accessibilityLabel="Text"
      placeholder="Write something"
      initialContentHTML={initialHtml}
      editorStyle={look}
      useContainer={false}
      onChange={onChange}
      editorInitializedCallback={listenToSelection}
    />
  );
}
