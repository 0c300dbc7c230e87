import Calendar from 'lucide-react-native/icons/calendar-days';
import LogIn from 'lucide-react-native/icons/log-in';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Users from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Icon,
  Row,
  Text,
  Touchable,
  type IconComponent,
} from '../../components';
import { useFormatters, useToday } from '../../hooks/useOfficeTime';
import type { Dashboard, VisitFilters } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../themes';
import { useHomeNavigation } from './useHomeNavigation';

const MIN_TILE_WIDTH = 130;

export const CounterTiles = memo(function CounterTilesContent({
  dashboard,
}: {
  dashboard: Dashboard;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useHomeNavigation();
  const today = useToday();
  const openVisits = (filter: VisitFilters['filter']) =>
    navigation.navigate('Visits', { filters: { filter } });
  return (
    <>
      <View style={styles.row}>
        <Tile
          icon={Users}
          label={t('dashboard.tiles.insideNow')}
          count={dashboard.insideNow}
          isHighlighted
          onPress={() => openVisits('inside')}
        />
        <Tile
          icon={LogIn}
          label={t('dashboard.tiles.todayVisits')}
          count={dashboard.todayVisitCount}
          onPress={() => openVisits('today')}
        />
      </View>
      <View style={styles.row}>
        <Tile
          icon={Calendar}
          label={t('dashboard.tiles.todayMeetings')}
          count={dashboard.todayMeetingCount}
          onPress={() => navigation.navigate('Meetings', { date: today })}
        />
        <Tile
          icon={History}
          label={t('dashboard.tiles.totalVisits')}
          count={dashboard.totalVisits}
          onPress={() => openVisits('all')}
        />
      </View>
    </>
  );
});

interface TileProps {
  icon: IconComponent;
  label: string;
  count: number;
  isHighlighted?: boolean;
  onPress(): void;
}

function Tile({ icon, label, count, isHighlighted, onPress }: TileProps) {
  const styles = useStyles();
  const countText = useFormatters().formatNumber(count);
  // With large text, each tile wraps onto its own line.
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const detailColor = isHighlighted ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      aria-label={`${label}: ${countText}`}
      style={[styles.tile, isHighlighted && styles.highlighted, { flexBasis }]}
      onPress={onPress}
    >
      <Row gap="xs" style={styles.countRow}>
        <Text
          variant="display"
          color={isHighlighted ? 'onPrimary' : 'textPrimary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {countText}
        </Text>
        <Icon icon={icon} color={detailColor} />
      </Row>
      <Text
        variant="label"
        weight={isHighlighted ? 'medium' : 'regular'}
        color={detailColor}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.lg - 2,
    paddingTop: spacing.md - 2,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.primary },
  countRow: { justifyContent: 'space-between' },
}));
