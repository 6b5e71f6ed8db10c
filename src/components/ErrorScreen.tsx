import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '../theme/useTheme';
import { EmptyState } from './UI/feedback/EmptyState';

/** Stands in for a screen that can't be shown at all. */
export function ErrorScreen({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="warning-outline"
        hue="danger"
        message={message}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: palette.background } }),
);
