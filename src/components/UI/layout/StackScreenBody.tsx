import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBodyStyles } from './bodyStyles';
import { FormScrollView } from '../forms/FormScrollView';

type Props = { fixed?: boolean; snackbar: ReactNode; footer: ReactNode; children: ReactNode };

/** Keeps the focused field, the footer and the snackbar above the keyboard. */
export function StackScreenBody({ fixed, snackbar, footer, children }: Props): ReactElement {
  const styles = useBodyStyles();
  const insets = useSafeAreaInsets();
  const [measuredFooter, setMeasuredFooter] = useState(0);

  const clearance = insets.bottom + 8;
  const bodyClearance = footer ? 0 : clearance;
  const footerHeight = footer ? measuredFooter : 0;
  // The keyboard covers the home bar, so the bottom inset is dropped while it is open.
  const stickyOffset = { opened: insets.bottom };

  return (
    <>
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
        {snackbar}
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
    </>
  );
}
