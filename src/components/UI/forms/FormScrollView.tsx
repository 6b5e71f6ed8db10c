import {
  createContext,
  use,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type TextInput, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** For the rest of a field's box and two lines of error. */
const ROOM_BELOW_CARET = 72;
/** For a field's label, and the field before it, which may be wrong too. */
const ROOM_ABOVE_INPUT = 160;

export type Input = ComponentRef<typeof TextInput>;

const ScrollToInputContext = createContext<(input: Input) => void>(() => {});

/** Scrolls the enclosing FormScrollView until an input is in view. */
export function useScrollToInput(): (input: Input) => void {
  return use(ScrollToInputContext);
}

type Props = Pick<KeyboardAwareScrollViewProps, 'mode'> & {
  contentStyle: ViewProps['style'];
  /** The height of a footer that rides on the keyboard. */
  footerHeight?: number;
  children: ReactNode;
};

/** Keeps the focused field, and its error, above the keyboard and the footer. */
export function FormScrollView({
  contentStyle,
  footerHeight = 0,
  mode,
  children,
}: Props): ReactElement {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<ComponentRef<typeof View>>(null);

  const scrollToInput = useCallback((input: Input) => {
    if (input.isFocused()) {
      scroll.current?.assureFocusedInputVisible();
    } else if (content.current) {
      input.measureLayout(content.current, (_left, top) => {
        scroll.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE_INPUT) });
      });
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      mode={mode}
      bottomOffset={footerHeight + ROOM_BELOW_CARET}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentStyle]}>
        <ScrollToInputContext value={scrollToInput}>{children}</ScrollToInputContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
