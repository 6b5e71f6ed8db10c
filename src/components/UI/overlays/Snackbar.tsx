import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSnackbarStore } from '../../../state/stores';
import type { Notice } from '../../../state/stores/snackbar';
import { GUTTER, RADIUS } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { Link } from '../buttons/Link';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ICONS = { done: 'checkmark-circle', warning: 'warning', problem: 'alert-circle' } as const;

function Bar({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  useAnnouncement(notice.message);

  function handleUndo(): void {
    onDismiss();
    notice.undo?.();
  }

  return (
    <View style={[styles.bar, notice.tone === 'warning' && styles.warning]}>
      <Icon name={ICONS[notice.tone]} tone="onFill" />
      <Text tone="onFill" role="alert" style={styles.message}>
        {notice.message}
      </Text>
      {notice.undo && <Link label="Undo" tone="onFill" onPress={handleUndo} />}
    </View>
  );
}

/** Each screen and sheet places one clear of its own buttons, and the topmost one shows. */
export function Snackbar(): ReactElement[] | null {
  const id = useId();
  const notices = useSnackbarStore((state) => state.notices);
  const hosts = useSnackbarStore((state) => state.hosts);
  const addHost = useSnackbarStore((state) => state.addHost);
  const dismiss = useSnackbarStore((state) => state.dismiss);

  useEffect(() => addHost(id), [addHost, id]);
  if (hosts.at(-1) !== id) return null;
  return notices.map((notice) => (
    <Bar key={notice.tone} notice={notice} onDismiss={() => dismiss(notice)} />
  ));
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
    warning: { backgroundColor: palette.warning.ink },
    message: { flex: 1, paddingVertical: 8 },
  }),
);
