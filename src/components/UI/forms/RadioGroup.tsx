import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import { dashed, solid, TOUCH_TARGET } from '../../../theme/tokens';
import { themedStyles, usePalette } from '../../../theme/useTheme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../Text';

type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** One joined pill, or a pill for each option. */
  look?: 'segmented' | 'chips';
  hue?: Hue;
};

/** Picks one of a few options. The chosen one is tinted and dashed. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  look = 'segmented',
  hue = 'primary',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const shades = usePalette()[hue];
  const chosenLook = { ...dashed(shades.graphic), backgroundColor: shades.tint };
  // Five equal segments are too narrow for their words on a small phone.
  const hasEqualWidths = look === 'segmented' && options.length < 5;

  return (
    <View role="radiogroup" aria-label={label} style={styles[look]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, hasEqualWidths && styles.segment]}
          >
            <View style={[styles.pill, look === 'chips' && styles.chip, chosen && chosenLook]}>
              <Text
                tone={chosen ? hue : 'text'}
                strong={chosen}
                centered
                tight={look === 'segmented'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    segmented: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: 4,
      borderRadius: TOUCH_TARGET / 2,
      backgroundColor: palette.surface,
      boxShadow: palette.shadow,
    },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    option: { flexGrow: 1, minWidth: TOUCH_TARGET, maxWidth: '100%', paddingVertical: 4 },
    segment: { flexBasis: 0 },
    pill: {
      ...dashed('transparent'),
      minHeight: 36,
      justifyContent: 'center',
      paddingHorizontal: 4,
      borderRadius: 18,
    },
    chip: { ...solid(palette.border), backgroundColor: palette.surface },
  }),
);
