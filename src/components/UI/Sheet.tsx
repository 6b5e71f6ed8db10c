import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { DURATION_MS, GUTTER, RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

const RISE = 320;

type Props = { title: string; subtitle?: string; onClose: () => void; children: ReactNode };

export function Sheet({ title, subtitle, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: DURATION_MS.sheet })), [offset]);

  return (
    <Overlay place="flex-end" onClose={onClose}>
      <Animated.View testID="overlay" style={[styles.sheet, rising]}>
        <View style={styles.handle} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
          </View>
          <IconButton icon="close" label="Close" hue="slate" onPress={onClose} />
        </View>
        <Scroller contentStyle={[styles.body, { paddingBottom: bottom + 16 }]}>{children}</Scroller>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    handle: {
      width: 44,
      height: 5,
      alignSelf: 'center',
      marginTop: 8,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.border,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
    },
    titles: { flex: 1 },
    body: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
  }),
);
