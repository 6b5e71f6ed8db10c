import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import { TIGHT_TEXT_SCALE, RADIUS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/useTheme';
import { IconButton } from '../buttons/IconButton';
import { Link, type Action } from '../buttons/Link';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export type BannerProps = {
  icon: IconName;
  hue: Hue;
  title: string;
  detail?: string;
  action?: Action;
  onDismiss?: () => void;
  /** For a short screen. */
  compact?: boolean;
};

export function Banner({
  icon,
  hue,
  title,
  detail,
  action,
  onDismiss,
  compact,
}: BannerProps): ReactElement {
  const { tint, graphic } = usePalette()[hue];
  // Large text takes the whole line, and the actions go under it.
  const isLarge = useWindowDimensions().fontScale > TIGHT_TEXT_SCALE;
  const edge = `${graphic}4d`;
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: edge }]}>
      <Icon name={icon} size={18} tone={hue} />
      <View
        accessible
        style={[styles.words, isLarge && styles.wholeLine, compact && styles.compact]}
      >
        <Text tone={hue} strong>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant={compact ? 'caption' : 'body'} tone={hue}>
            {detail}
          </Text>
        )}
      </View>
      {(action || onDismiss) && (
        <View style={styles.actions}>
          {action && <Link {...action} tone={hue} />}
          {onDismiss && (
            <View style={styles.dismiss}>
              <IconButton icon="close" label={`Dismiss: ${title}`} onPress={onDismiss} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  dismiss: { marginRight: -10 },
  words: { flex: 1, minWidth: '45%', paddingVertical: 9 },
  wholeLine: { minWidth: '85%' },
  compact: { paddingVertical: 5 },
});
