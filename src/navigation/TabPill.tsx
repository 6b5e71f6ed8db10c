import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '../components/UI/buttons/Touchable';
import { Icon, type IconName } from '../components/UI/Icon';
import { Text } from '../components/UI/Text';
import { useIsAfterFirstFrame } from '../hooks/useIsAfterFirstFrame';
import { dashed, DURATION_MS, TOUCH_TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

// iOS has no trait for a tab. VoiceOver calls a button in a tab bar one.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const WIDEST_LABEL = 96;
const UNFOLD = { duration: DURATION_MS.control };

export type TabIcons = { on: IconName; off: IconName };

type Props = { label: string; icons: TabIcons; selected: boolean; onPress: () => void };

function TabLabel({ label, selected }: Pick<Props, 'label' | 'selected'>): ReactElement {
  const styles = useStyles();
  const unfolding = useAnimatedStyle(() => ({
    maxWidth: withTiming(selected ? WIDEST_LABEL : 0, UNFOLD),
  }));

  return (
    <Animated.View aria-hidden style={[styles.fold, unfolding]}>
      <Text tone="primary" strong tight numberOfLines={1} ellipsizeMode="clip" style={styles.label}>
        {label}
      </Text>
    </Animated.View>
  );
}

export function TabPill({ label, icons, selected, onPress }: Props): ReactElement {
  const styles = useStyles();
  // A folded label can't be seen, so the first frame does without it.
  const isAfterFirstFrame = useIsAfterFirstFrame();

  return (
    <Touchable
      role={ROLE}
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.pill, selected && styles.selected]}
    >
      <Icon
        name={selected ? icons.on : icons.off}
        size={23}
        tone={selected ? 'primary' : 'muted'}
      />
      {(selected || isAfterFirstFrame) && <TabLabel label={label} selected={selected} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    pill: {
      ...dashed('transparent'),
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 10,
      borderRadius: TOUCH_TARGET / 2,
    },
    selected: { borderColor: palette.primary.graphic, backgroundColor: palette.background },
    fold: { overflow: 'hidden' },
    label: { paddingLeft: 8, paddingRight: 4 },
  }),
);
