import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Icon } from '../../../components/UI/Icon';
import { Text } from '../../../components/UI/Text';
import type { Format } from '../../../device/views/types';
import { dashed, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

function letter(text: string, style?: TextStyle): ReactElement {
  return (
    <Text variant="row" tight style={style}>
      {text}
    </Text>
  );
}

const BUTTONS: { format: Format; label: string; sign: ReactElement }[] = [
  { format: 'bold', label: 'Bold', sign: letter('B', { fontWeight: '800' }) },
  { format: 'italic', label: 'Italic', sign: letter('I', { fontStyle: 'italic' }) },
  {
    format: 'underline',
    label: 'Underline',
    sign: letter('U', { textDecorationLine: 'underline' }),
  },
  {
    format: 'strikeThrough',
    label: 'Strike through',
    sign: letter('S', { textDecorationLine: 'line-through' }),
  },
  { format: 'unorderedList', label: 'Bulleted list', sign: <Icon name="list" /> },
  { format: 'orderedList', label: 'Numbered list', sign: letter('1.') },
];

type Props = { active: string[]; onToggle: (format: Format) => void };

export function Toolbar({ active, onToggle }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.bar}>
      {BUTTONS.map(({ format, label, sign }) => (
        <Touchable
          key={format}
          aria-label={label}
          aria-selected={active.includes(format)}
          onPress={() => onToggle(format)}
          style={[styles.button, active.includes(format) && styles.active]}
        >
          {sign}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderRadius: RADIUS.field,
      backgroundColor: palette.surface,
      boxShadow: palette.shadow,
    },
    button: { flex: 1, alignItems: 'center', borderRadius: RADIUS.field },
    active: { ...dashed(palette.primary.graphic), backgroundColor: palette.primary.tint },
  }),
);
