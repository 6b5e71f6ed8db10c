import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/UI/buttons/Touchable';
import { Icon, type IconName } from '../../../components/UI/Icon';
import { IconText } from '../../../components/UI/IconText';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { Hue } from '../../../theme/palette';
import { dashed, RADIUS } from '../../../theme/tokens';
import { themedStyles, usePalette } from '../../../theme/useTheme';

type Props = {
  name: string;
  line: string;
  warning?: string;
  icon: IconName;
  hue: Hue;
  onPress: () => void;
  shortcut: ReactNode;
};

export function Tile({ name, line, warning, icon, hue, onPress, shortcut }: Props): ReactElement {
  const styles = useStyles();
  const { tint, ink } = usePalette()[hue];
  return (
    <Card style={styles.tile}>
      <Touchable
        aria-label={[name, line, warning].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.face}
      >
        <View style={[styles.picture, { backgroundColor: tint }]}>
          <View style={styles.disc}>
            <Icon name={icon} size={28} tone={hue} />
          </View>
        </View>
        <View style={styles.words}>
          <Text variant="cardTitle" tight>
            {name}
          </Text>
          <Text tone="muted" tight>
            {line}
          </Text>
          {warning && <IconText icon="warning" tone="warning" text={warning} />}
        </View>
      </Touchable>
      {shortcut && <View style={[styles.shortcut, dashed(ink)]}>{shortcut}</View>}
    </Card>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    tile: { flex: 1, padding: 6 },
    face: { flexGrow: 1 },
    picture: {
      flexGrow: 1,
      minHeight: 104,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.button,
    },
    disc: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 28,
      backgroundColor: palette.surface,
    },
    words: { padding: 8 },
    shortcut: {
      position: 'absolute',
      top: 8,
      right: 8,
      borderRadius: 24,
      backgroundColor: palette.surface,
    },
  }),
);
