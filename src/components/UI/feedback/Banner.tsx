import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../../../theme/palette';
import { RADIUS } from '../../../theme/tokens';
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
  const edge = `${graphic}4d`;
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: edge }]}>
      <Icon name={icon} size={18} tone={hue} />
      <View accessible style={[styles.words, compact && styles.compact]}>
        <Text tone={hue} strong>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant={compact ? 'caption' : 'body'} tone={hue}>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {action && <Link {...action} tone={hue} />}
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label={`Dismiss: ${title}`} onPress={onDismiss} />
          </View>
        )}
      </View>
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
  compact: { paddingVertical: 5 },
});
