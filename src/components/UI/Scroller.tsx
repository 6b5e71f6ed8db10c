import {
  createContext,
  use,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

const MARGIN = 12;

export type Box = ComponentRef<typeof View>;

const KeepInViewContext = createContext<(box: Box | null) => void>(() => {});

/** Has the enclosing Scroller keep a box in view, until it is called with another or with null. */
export function useKeepInView(): (box: Box | null) => void {
  return use(KeepInViewContext);
}

type Props = { contentStyle: ViewProps['style']; children: ReactNode };

/** Scrolls so that a focused field, or its error, stays above the keyboard and the footer. */
export function Scroller({ contentStyle, children }: Props): ReactElement {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<Box>(null);
  const kept = useRef<Box | null>(null);
  const shown = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((box: Box | null) => {
    kept.current = box;
    if (!box || !content.current) return;
    box.measureLayout(content.current, (_left, top, _width, height) => {
      const least = top + height + MARGIN - shown.current.height;
      const y = Math.max(least, Math.min(shown.current.top, top));
      if (y !== shown.current.top) scroll.current?.scrollTo({ y });
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        shown.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        keepInView(kept.current);
      }}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentStyle]}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
