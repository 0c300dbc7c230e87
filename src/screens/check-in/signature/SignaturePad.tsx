import type { ComponentRef, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Text } from '../../../components';
import { createThemedStyles, radii, spacing, useTheme } from '../../../themes';
import { PAD_SIZE, type Stroke } from './strokes';
import { useStrokeGesture, type StrokeListeners } from './useStrokeGesture';

const INK_WIDTH = 2.5;

/** Points to the view to capture, which holds nothing but the paper and the ink. */
export type PaperRef = RefObject<ComponentRef<typeof View> | null>;

interface SignaturePadProps extends StrokeListeners {
  strokes: Stroke[];
  isInvalid: boolean;
  paperRef: PaperRef;
}

export function SignaturePad({
  strokes,
  isInvalid,
  paperRef,
  ...listeners
}: SignaturePadProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { gesture, activeStroke, handleLayout } = useStrokeGesture(listeners);
  const visibleStrokes = activeStroke ? [...strokes, activeStroke] : strokes;
  const isEmpty = visibleStrokes.length === 0;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t(
          isEmpty
            ? 'checkIn.signature.emptyPad'
            : 'checkIn.signature.signedPad',
        )}
        style={styles.pad}
        onLayout={handleLayout}
      >
        <View ref={paperRef} collapsable={false} style={styles.paper}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${PAD_SIZE.width} ${PAD_SIZE.height}`}
          >
            <G
              fill="none"
              stroke={colors.ink}
              strokeWidth={INK_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {visibleStrokes.map(({ path }, index) => (
                <Path key={index} d={path} />
              ))}
            </G>
          </Svg>
        </View>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            isInvalid && styles.invalid,
          ]}
        >
          {isEmpty ? (
            <Text color="paperLine">{t('checkIn.signature.placeholder')}</Text>
          ) : null}
        </View>
        <View style={styles.baseline}>
          <Svg width="100%" height={1}>
            <Line
              x2="100%"
              y1={0.5}
              y2={0.5}
              stroke={colors.paperLine}
              strokeDasharray="4 4"
            />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  pad: { borderRadius: radii.input, overflow: 'hidden' },
  paper: {
    aspectRatio: PAD_SIZE.width / PAD_SIZE.height,
    backgroundColor: colors.paper,
    pointerEvents: 'none',
  },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.paperLine,
    pointerEvents: 'none',
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  baseline: {
    position: 'absolute',
    top: '75%',
    left: spacing.xl,
    right: spacing.xl,
    opacity: 0.5,
    pointerEvents: 'none',
  },
}));
