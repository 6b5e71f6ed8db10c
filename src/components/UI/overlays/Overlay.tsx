import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar } from './Snackbar';
import { themedStyles } from '../../../theme/useTheme';
import { useTapGuard } from '../buttons/useTapGuard';

type Props = { place: 'flex-end' | 'center'; onClose: () => void; children: ReactNode };

/**
 * The scrim under a sheet or a dialog. The system's modal holds focus and takes Android's back
 * button. Show one at a time: iOS can strand the lower of two that close together.
 */
export function Overlay({ place, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // A tapped notification can open another screen, which this must not cover.
  const isFocused = useIsFocused();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const handleScrimPress = useTapGuard(() => onClose());

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation}
      onRequestClose={() => onClose()}
    >
      {/* On Android a modal is a window of its own, which the app's root view doesn't reach. */}
      <GestureHandlerRootView>
        <Pressable
          testID="scrim"
          aria-hidden
          accessible={false}
          onPress={handleScrimPress}
          style={styles.scrim}
        />
        {/* A sheet's FormScrollView makes its own room for the keyboard. */}
        <KeyboardAvoidingView enabled={place === 'center'} behavior="padding" style={styles.layer}>
          <View
            collapsable={false}
            onAccessibilityEscape={() => onClose()}
            style={[styles.layer, { justifyContent: place, paddingTop: top + 12 }]}
          >
            <Snackbar />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    layer: { flex: 1, pointerEvents: 'box-none' },
  }),
);
