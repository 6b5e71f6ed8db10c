import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { useKeepInView, type Box } from './Scroller';
import { Text } from './Text';
import { RADIUS, TYPE } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/useTheme';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string | null;
  unit?: string;
  button?: ReactElement;
};

export function Field({ label, error, unit, button, ...input }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const box = useRef<Box>(null);
  const keepInView = useKeepInView();

  return (
    <View
      ref={box}
      onLayout={() => {
        if (error) keepInView(box.current);
      }}
      style={styles.field}
    >
      <Text strong aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          onFocus={() => keepInView(box.current)}
          onBlur={() => keepInView(null)}
          style={styles.input}
          {...input}
        />
        {unit !== undefined && (
          <Text variant="row" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {button}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: RADIUS.field,
      backgroundColor: palette.surface,
    },
    wrong: { borderWidth: 2, borderColor: palette.danger.ink },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      maxHeight: 140,
      padding: 12,
      fontSize: TYPE.row.fontSize,
      color: palette.text,
    },
    unit: { paddingRight: 12 },
  }),
);
