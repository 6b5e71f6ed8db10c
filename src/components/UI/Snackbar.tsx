import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Link } from './Link';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSnackbar } from '../../state/snackbar';
import { GUTTER, RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

/** Each screen and sheet places one clear of its own buttons, and the topmost one shows. */
export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const id = useId();
  const { notice, hosts, addHost, dismiss } = useSnackbar();
  const shown = hosts.at(-1) === id ? notice : null;

  useEffect(() => addHost(id), [addHost, id]);
  useAnnouncement(shown?.message);
  if (!shown) return null;

  function undo(): void {
    dismiss();
    shown?.undo?.();
  }

  return (
    <View style={styles.bar}>
      <Icon name={shown.tone === 'done' ? 'checkmark-circle' : 'alert-circle'} tone="onFill" />
      <Text tone="onFill" role="alert" style={styles.message}>
        {shown.message}
      </Text>
      {shown.undo && <Link label="Undo" tone="onFill" onPress={undo} />}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    bar: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginHorizontal: GUTTER,
      marginBottom: 8,
      paddingHorizontal: 14,
      borderRadius: RADIUS.button,
      backgroundColor: palette.text,
    },
    message: { flex: 1, paddingVertical: 8 },
  }),
);
