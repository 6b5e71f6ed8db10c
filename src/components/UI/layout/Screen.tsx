import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../buttons/IconButton';
import { ReadError } from '../feedback/ReadError';
import { FormScrollView } from '../forms/FormScrollView';
import { Snackbar } from '../overlays/Snackbar';
import { Text } from '../Text';
import { useHardwareBack } from './useHardwareBack';
import type { Query } from '../../../state/query';
import { GUTTER, tabBarHeight } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

type Props = {
  /** Without one there is no header, and the content starts under the status bar. */
  title?: string;
  headerAction?: ReactNode;
  /** The query behind the screen, so that a failed read shows with Retry. */
  query?: Query;
  /** Pinned above the tab bar or the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself: a list, a map, an editor. */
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
  const [measuredFooter, setMeasuredFooter] = useState(0);
  useHardwareBack(isFocused ? onBack : undefined);

  const clearance = isTab ? tabBarHeight(insets.bottom) + 4 : insets.bottom + 8;
  const bodyClearance = footer ? 0 : clearance;
  const footerHeight = footer ? measuredFooter : 0;
  // The keyboard covers the home bar, so the room kept for that is given back.
  const stickyOffset = { opened: insets.bottom };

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
      {fixed ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight - insets.bottom}
          style={styles.fill}
        >
          <View style={[styles.fill, { paddingBottom: bodyClearance }]}>{children}</View>
        </KeyboardAvoidingView>
      ) : (
        <View style={styles.fill}>
          <FormScrollView
            footerHeight={footerHeight}
            contentStyle={[styles.content, { paddingBottom: bodyClearance + 8 }]}
          >
            {children}
          </FormScrollView>
        </View>
      )}
      <KeyboardStickyView
        offset={stickyOffset}
        style={[styles.snackbar, { bottom: footerHeight + bodyClearance }]}
      >
        {isFocused && <Snackbar />}
      </KeyboardStickyView>
      {footer ? (
        <KeyboardStickyView
          offset={stickyOffset}
          onLayout={({ nativeEvent }) => setMeasuredFooter(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: clearance }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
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
    },
    back: { marginLeft: -12 },
    readError: { paddingHorizontal: GUTTER, paddingBottom: 8 },
    content: { gap: 12, paddingHorizontal: GUTTER },
    snackbar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
    footer: {
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingTop: 4,
      backgroundColor: palette.background,
    },
  }),
);
