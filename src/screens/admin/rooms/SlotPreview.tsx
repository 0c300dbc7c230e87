import { skipToken } from '@reduxjs/toolkit/query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, SkeletonBlock, Text } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFormatters } from '../../../hooks/useOfficeTime';
import { limits } from '../../../services/api/limits.gen';
import { usePreviewSlotsQuery } from '../../../services/api/roomsApi';
import type { TimeRange } from '../../../services/api/types';
import { createThemedStyles, radii, spacing } from '../../../themes';
import { roomSchema, type RoomFormControl } from './roomSchema';

/** The slots that the form's slot length gives each day. */
export function SlotPreview({ control }: { control: RoomFormControl }) {
  const { t } = useTranslation();
  const slotMinutesText = useDebouncedValue(
    useWatch({ control, name: 'slotMinutes' }),
  );
  const slotMinutes =
    roomSchema.shape.slotMinutes.safeParse(slotMinutesText).data;
  const query = usePreviewSlotsQuery(slotMinutes ?? skipToken);

  if (slotMinutes === undefined) {
    return (
      <Notice
        icon={Info}
        tone="textSecondary"
        message={t('admin.rooms.previewHint', { ...limits.SlotMinutes })}
      />
    );
  }
  if (query.isError && !query.currentData) {
    return (
      <Notice
        icon={CircleAlert}
        tone="warning"
        message={t('admin.rooms.previewFailed')}
        onPress={query.refetch}
      />
    );
  }
  return query.data ? (
    <SlotGrid slots={query.data.items} />
  ) : (
    <SkeletonBlock height={180} />
  );
}

const SlotGrid = memo(({ slots }: { slots: TimeRange[] }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMinute, formatTimeRange } = useFormatters();
  return (
    <Card>
      <Text variant="heading" aria-live="polite">
        {t('admin.rooms.slotCount', { count: slots.length })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('admin.rooms.previewCaption')}
      </Text>
      <View style={styles.grid}>
        {slots.map(slot => (
          <View key={slot.startMin} style={styles.cell}>
            <View
              accessible
              role="group"
              aria-label={formatTimeRange(slot)}
              style={styles.slot}
            >
              <Text variant="label">{formatMinute(slot.startMin)}</Text>
              <Text variant="caption" color="textSecondary">
                {formatMinute(slot.endMin)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
});

const CELL_PADDING = 3;

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.sm,
    marginHorizontal: -CELL_PADDING,
  },
  cell: { minWidth: '25%', padding: CELL_PADDING },
  slot: {
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
  },
}));
