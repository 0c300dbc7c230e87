import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  Card,
  Column,
  Icon,
  LabelledRow,
  LinkButton,
  Row,
  Text,
} from '../../components';
import { sizes, spacing, useTheme, type ColorName } from '../../themes';

const COLLAPSED_BAR_COUNT = 6;
const BAR_HEIGHT = 6;

interface Bar {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  onPress?(): void;
}

interface BarListCardProps {
  title: string;
  bars: Bar[];
  color?: ColorName;
}

export function BarListCard({
  title,
  bars,
  color = 'primary',
}: BarListCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {visibleBars.map((bar, index) => (
        <BarRow key={index} color={color} {...bar} />
      ))}
      {visibleBars.length < bars.length ? (
        <LinkButton
          label={t('reports.showAll', { total: bars.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </Card>
  );
}

function BarRow({
  label,
  valueText,
  fraction,
  onPress,
  color,
}: Bar & { color: ColorName }) {
  const { colors } = useTheme();
  const barShape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <LabelledRow
      accessibilityLabel={`${label}: ${valueText}`}
      style={styles.row}
      onPress={onPress}
    >
      <Row gap="xs">
        <Column fill>
          <Text numberOfLines={1}>{label}</Text>
        </Column>
        <Text weight="medium">{valueText}</Text>
        {onPress ? (
          <Icon icon={ChevronRight} color="textSecondary" size={16} />
        ) : null}
      </Row>
      <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" fill={colors.surfaceRaised} {...barShape} />
        <Rect width={`${fraction * 100}%`} fill={colors[color]} {...barShape} />
      </Svg>
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
