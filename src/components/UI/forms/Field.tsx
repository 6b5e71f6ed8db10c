import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { useScrollToInput, type Input } from './FormScrollView';
import { RADIUS, TYPE } from '../../../theme/tokens';
import { themedStyles, usePalette } from '../../../theme/useTheme';
import { Text } from '../Text';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string | null;
  /** How often the form has been refused. Each refusal brings the error back into view. */
  refusals?: number;
  unit?: string;
  button?: ReactElement;
};

export function Field({ label, error, refusals, unit, button, ...input }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<Input>(null);
  const scrollToInput = useScrollToInput();

  function scrollToError(): void {
    if (error && inputRef.current) scrollToInput(inputRef.current);
  }

  const handleRefusal = useEffectEvent(scrollToError);
  useEffect(() => {
    if (refusals) handleRefusal();
  }, [refusals]);

  // An error makes the field taller, so onLayout runs once there is something to scroll to.
  return (
    <View onLayout={scrollToError} style={styles.field}>
      <Text strong aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, Boolean(error) && styles.wrong]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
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
