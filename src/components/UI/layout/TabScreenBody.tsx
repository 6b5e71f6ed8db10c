import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBodyStyles } from './bodyStyles';
import { tabBarHeight } from '../../../theme/tokens';

type Props = { snackbar: ReactNode; footer: ReactNode; children: ReactNode };

/** Stays clear of the tab bar. It ignores the keyboard, because a tab's fields are all in sheets. */
export function TabScreenBody({ snackbar, footer, children }: Props): ReactElement {
  const styles = useBodyStyles();
  const clearance = tabBarHeight(useSafeAreaInsets().bottom) + 4;
  const bodyClearance = footer ? 0 : clearance;

  return (
    <>
      <View style={styles.fill}>
        <ScrollView
          // A sheet is this view's child, so its first tap would otherwise only close the keyboard.
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: bodyClearance + 8 }]}
        >
          {children}
        </ScrollView>
        <View style={[styles.snackbar, { bottom: bodyClearance }]}>{snackbar}</View>
      </View>
      {footer ? <View style={[styles.footer, { paddingBottom: clearance }]}>{footer}</View> : null}
    </>
  );
}
