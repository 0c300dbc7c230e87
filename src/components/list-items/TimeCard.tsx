import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../themes';
import { arePropsEqual } from '../../utils/equality';
import { Touchable } from '../buttons/Touchable';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { Badge, type BadgeProps } from './Badge';

interface TimeCardProps {
  /** The two lines of the time column. */
  time: string;
  timeDetail: string;
  title: string;
  subtitle: string;
  status: BadgeProps;
  /** With a stable identity, the minute tick re-renders only the cards whose text changed. */
  onPress(): void;
}

/** The list card of a visit or a meeting: a status bar, a time column and two lines of text. */
export const TimeCard = memo(function TimeCardContent({
  time,
  timeDetail,
  title,
  subtitle,
  status,
  onPress,
}: TimeCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[title, status.label, time, timeDetail, subtitle].join(', ')}
      onPress={onPress}
    >
      <Card tone={status.tone}>
        <Row>
          <View style={styles.timeColumn}>
            <Text weight="medium">{time}</Text>
            <Text variant="caption" color="textSecondary">
              {timeDetail}
            </Text>
          </View>
          <Column fill>
            <View style={styles.titleRow}>
              <Text weight="medium" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              <Badge {...status} />
            </View>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(colors => ({
  timeColumn: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: 58,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  // The badge wraps below the title before the title becomes unreadably short.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: 88 },
}));
