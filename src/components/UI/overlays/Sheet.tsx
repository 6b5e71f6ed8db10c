import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { DURATION_MS, GUTTER, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { IconButton } from '../buttons/IconButton';
import { FormScrollView } from '../forms/FormScrollView';
import { Text } from '../Text';

const RISE = 320;
const CLOSE_DISTANCE = 80;
const FLICK_SPEED = 600;
const SETTLE = { duration: DURATION_MS.sheet };

type Props = { title: string; subtitle?: string; onClose: () => void; children: ReactNode };

export function Sheet({ title, subtitle, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SETTLE)), [offset]);

  const drag = usePanGesture({
    testID: 'sheet-drag',
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      // It always slides back, since a sheet that holds unsaved text stays open.
      offset.set(withTiming(0, SETTLE));
      if (!canceled && (translationY > CLOSE_DISTANCE || velocityY > FLICK_SPEED)) onClose();
    },
  });

  return (
    <Overlay place="flex-end" onClose={onClose}>
      <Animated.View testID="overlay" style={[styles.sheet, rising]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text variant="sheetTitle" tight role="heading">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text tone="muted" tight>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label="Close" hue="slate" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {/* In this mode the content grows by the keyboard's height, which lifts the sheet. */}
        <FormScrollView mode="layout" contentStyle={[styles.body, { paddingBottom: bottom + 16 }]}>
          {children}
        </FormScrollView>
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
