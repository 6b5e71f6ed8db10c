import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreenBody } from './StackScreenBody';
import { TabScreenBody } from './TabScreenBody';
import type { Query } from '../../../state/query';
import { GUTTER } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { IconButton } from '../buttons/IconButton';
import { ReadError } from '../feedback/ReadError';
import { Snackbar } from '../overlays/Snackbar';
import { Text } from '../Text';
import { useHardwareBack } from './useHardwareBack';

type Props = {
  /** Without one there is no header, and the content starts under the status bar. */
  title?: string;
  headerAction?: ReactNode;
  /** The query behind the screen, so that a failed read shows with Retry. */
  query?: Query;
  /** Pinned above the tab bar or the keyboard. */
  footer?: ReactNode;
  /** For a pushed screen whose content scrolls by itself: a list, a map, an editor. */
  fixed?: boolean;
  /** Replaces going back, for the header's arrow and Android's Back button. */
  onBack?: () => void;
  children?: ReactNode;
};

/** The frame of every screen: safe areas, header, keyboard, read errors and the snackbar. */
export function Screen({
  title,
  headerAction,
  query,
  footer,
  fixed,
  onBack,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  useHardwareBack(isFocused ? onBack : undefined);

  const snackbar = isFocused && <Snackbar />;

  return (
    <View style={styles.screen}>
      {title !== undefined && (
        <View style={[styles.header, { marginTop: insets.top }]}>
          {!isTab && (
            <View style={styles.back}>
              <IconButton icon="arrow-back" label="Back" onPress={onBack ?? navigation.goBack} />
            </View>
          )}
          <Text variant="screenTitle" role="heading" tight style={styles.fill}>
            {title}
          </Text>
          {headerAction}
        </View>
      )}
      {query?.readFailed && (
        <View style={[styles.readError, title === undefined && { marginTop: insets.top }]}>
          <ReadError onRetry={query.reload} />
        </View>
      )}
      {isTab ? (
        <TabScreenBody snackbar={snackbar} footer={footer}>
          {children}
        </TabScreenBody>
      ) : (
        <StackScreenBody fixed={fixed} snackbar={snackbar} footer={footer}>
          {children}
        </StackScreenBody>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    fill: { flex: 1 },
    header: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingHorizontal: GUTTER,
      paddingVertical: 6,
    },
    back: { marginLeft: -12 },
    readError: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  }),
);
