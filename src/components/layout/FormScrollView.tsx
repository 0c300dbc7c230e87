import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { spacing } from '../../themes';
import { useContentPadding } from './Screen';

type MeasurableView = Pick<ComponentRef<typeof View>, 'measureLayout'>;

interface FormScroll {
  /** The fields that currently show an error. */
  invalidViews: Set<MeasurableView>;
  setIsScrollEnabled(isEnabled: boolean): void;
}

export const FormScrollContext = createContext<FormScroll | null>(null);

interface FormScrollViewProps extends PropsWithChildren {
  /** Each increase scrolls to the first invalid field. */
  rejectionCount: number;
}

/** Scrolls a form's first invalid field into view, and keeps the focused input above the keyboard. */
export function FormScrollView({
  rejectionCount,
  children,
}: FormScrollViewProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const formScroll = useMemo(
    () => ({ invalidViews: new Set<MeasurableView>(), setIsScrollEnabled }),
    [],
  );

  const revealTopmostView = useCallback(async (views: MeasurableView[]) => {
    const boxes = await Promise.all(
      views.map(view => measureBox(view, contentRef.current)),
    );
    const [box] = boxes
      .filter(measured => measured !== null)
      .sort((first, second) => first.top - second.top);
    if (box) {
      const { top, height } = viewportRef.current;
      const nearestTop = Math.min(
        box.top - spacing.sm,
        Math.max(top, box.bottom + spacing.xl - height),
      );
      scrollRef.current?.scrollTo({ y: Math.max(0, nearestTop) });
    }
  }, []);

  useEffect(() => {
    // The errors render in the same frame as the rejection, but not always in the same commit.
    const frame = requestAnimationFrame(() =>
      revealTopmostView([...formScroll.invalidViews]),
    );
    return () => cancelAnimationFrame(frame);
  }, [formScroll, rejectionCount, revealTopmostView]);

  const revealFocusedInput = useCallback(() => {
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    revealTopmostView(input ? [input] : []);
  }, [revealTopmostView]);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  // On Android, the view shrinks only after keyboardDidShow.
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput();
  };

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.container}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) =>
        (viewportRef.current.top = nativeEvent.contentOffset.y)
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, useContentPadding()]}
      >
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}

/** Resolves to null if `view` is not inside `ancestor`. */
function measureBox(
  view: MeasurableView,
  ancestor: ComponentRef<typeof View> | null,
) {
  return new Promise<{ top: number; bottom: number } | null>(resolve => {
    if (!ancestor) {
      resolve(null);
      return;
    }
    view.measureLayout(
      ancestor,
      (_left, top, _width, height) => resolve({ top, bottom: top + height }),
      () => resolve(null),
    );
  });
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
});
