import { Suspense, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Toolbar } from './Toolbar';
import type { EditorHandle } from '../../../device/views/types';
import { useNativeViews } from '../../../hooks/useNativeViews';
import { RADIUS, TYPE } from '../../../theme/tokens';
import { themedStyles, usePalette } from '../../../theme/useTheme';

type Props = { initialHtml: string; onChange: (html: string) => void };

export function RichText({ initialHtml, onChange }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { Editor } = useNativeViews();
  const editor = useRef<EditorHandle>(null);
  const [formats, setFormats] = useState<string[]>([]);

  // Android's web view follows the phone's text size by itself.
  const { fontScale } = useWindowDimensions();
  const fontSize = TYPE.row.fontSize * (Platform.OS === 'ios' ? fontScale : 1);
  const look = useMemo(
    () => ({
      backgroundColor: palette.surface,
      color: palette.text,
      caretColor: palette.primary.ink,
      placeholderColor: palette.muted,
      fontSize,
    }),
    [palette, fontSize],
  );

  return (
    <>
      <View style={styles.page}>
        <Suspense>
          <Editor
            ref={editor}
            initialHtml={initialHtml}
            look={look}
            onChange={onChange}
            onFormatsChange={setFormats}
          />
        </Suspense>
      </View>
      <Toolbar active={formats} onToggle={(format) => editor.current?.toggle(format)} />
    </>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    page: {
      flex: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: RADIUS.field,
      backgroundColor: palette.surface,
    },
  }),
);
