import { useNavigation } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { FormScrollContext } from '../../../components';
import { buildStroke, PAD_SIZE, type Point, type Stroke } from './strokes';

export interface StrokeListeners {
  onStrokeStart(): void;
  onStrokeEnd(stroke: Stroke): void;
}

/** Tracks a finger on the pad. The form's scrolling and the iOS back gesture are off while it is down. */
export function useStrokeGesture({
  onStrokeStart,
  onStrokeEnd,
}: StrokeListeners) {
  const navigation = useNavigation();
  const formScroll = useContext(FormScrollContext);
  const pointsRef = useRef<Point[]>([]);
  const scaleRef = useRef(1);
  const [activeStroke, setActiveStroke] = useState<Stroke | null>(null);

  function setOuterGesturesEnabled(isEnabled: boolean) {
    formScroll?.setIsScrollEnabled(isEnabled);
    navigation.setOptions({ gestureEnabled: isEnabled });
  }

  function addPoint({ x, y }: Point) {
    const scale = scaleRef.current;
    pointsRef.current.push({ x: x * scale, y: y * scale });
    setActiveStroke(buildStroke(pointsRef.current));
  }

  const gesture = usePanGesture({
    runOnJS: true,
    // Activating on the first movement wins the touch natively, before JavaScript has disabled anything.
    minDistance: 0,
    onBegin: event => {
      setOuterGesturesEnabled(false);
      onStrokeStart();
      addPoint(event);
    },
    onUpdate: event => {
      // With a palm on the screen, the reported position is not the finger's.
      if (event.numberOfPointers === 1) {
        addPoint(event);
      }
    },
    onFinalize: () => {
      setOuterGesturesEnabled(true);
      onStrokeEnd(buildStroke(pointsRef.current));
      pointsRef.current = [];
      setActiveStroke(null);
    },
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    scaleRef.current = PAD_SIZE.width / nativeEvent.layout.width;
  }

  return { gesture, activeStroke, handleLayout };
}
