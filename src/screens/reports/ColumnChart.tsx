import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamilies, useTheme } from '../../themes';

const VALUE_LABEL_HEIGHT = 20;
const PLOT_HEIGHT = 96;
const AXIS_HEIGHT = 22;
const BASELINE_Y = VALUE_LABEL_HEIGHT + PLOT_HEIGHT;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_COUNT = 7;

export interface ChartColumn {
  axisLabel: string;
  accessibilityLabel: string;
  value: number;
  /** Drawn as a gray bar beside the value. */
  previousValue?: number;
}

/** A bar chart whose columns a screen reader reads one by one. A crowded one labels only some of them. */
export function ColumnChart({ columns }: { columns: ChartColumn[] }) {
  const { colors } = useTheme();
  const values = columns.map(column => column.value);
  const peakIndex = values.indexOf(Math.max(...values));
  const maxValue = Math.max(
    1,
    ...values,
    ...columns.map(column => column.previousValue ?? 0),
  );
  const isCrowded = columns.length > MAX_LABEL_COUNT;
  const labelStep = isCrowded ? Math.ceil(columns.length / 4) : 1;

  const toPercent = (columnCount: number) =>
    `${(100 * columnCount) / columns.length}%`;
  const getBarBox = (value: number) => {
    const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / maxValue);
    return { y: BASELINE_Y - height, height, rx: isCrowded ? 2 : 4 };
  };
  // A label is centered on its column, but stays clear of the chart's edges.
  const getLabelProps = (index: number) => ({
    x: `${Math.min(93, Math.max(7, (100 * (index + 0.5)) / columns.length))}%`,
    fill: colors.textSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: 12,
  });

  return (
    <View>
      <Svg aria-hidden width="100%" height={BASELINE_Y + AXIS_HEIGHT}>
        {columns.map(({ axisLabel, value, previousValue }, index) => {
          const previousWidth = previousValue === undefined ? 0 : 0.2;
          return (
            <G key={index}>
              <Rect
                x={toPercent(index + 0.1)}
                width={toPercent(previousWidth * 0.8)}
                fill={colors.textSecondary}
                opacity={0.5}
                {...getBarBox(previousValue ?? 0)}
              />
              <Rect
                x={toPercent(index + 0.1 + previousWidth)}
                width={toPercent(0.8 - previousWidth)}
                fill={colors.primary}
                {...getBarBox(value)}
              />
              {!isCrowded || index === peakIndex ? (
                <SvgText
                  y={getBarBox(Math.max(value, previousValue ?? 0)).y - 6}
                  textAnchor="middle"
                  {...getLabelProps(index)}
                >
                  {value}
                </SvgText>
              ) : null}
              {index % labelStep === Math.floor(labelStep / 2) ? (
                <SvgText
                  y={BASELINE_Y + 17}
                  textAnchor="middle"
                  {...getLabelProps(index)}
                >
                  {axisLabel}
                </SvgText>
              ) : null}
            </G>
          );
        })}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {columns.map((column, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={column.accessibilityLabel}
            style={styles.overlayColumn}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row' },
  overlayColumn: { flex: 1 },
});
