import { useTranslation } from 'react-i18next';
import { Row, Text, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { Schemas } from '../../../services/api/types';
import { createThemedStyles, spacing, useTheme } from '../../../themes';
import {
  IMPORT_STATUSES,
  STATUS_TONES,
  type ImportStatus,
} from './importStatus';

interface StatusFilterProps {
  preview: Schemas['ImportResult'];
  value: ImportStatus;
  onChange(status: ImportStatus): void;
}

/** A tile with the row count of each status, which selects the rows to list. */
export function StatusFilter({ preview, value, onChange }: StatusFilterProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <Row role="radiogroup" aria-label={t('admin.import.filter')} gap="sm" wrap>
      {IMPORT_STATUSES.map(status => {
        const rowCount = preview[`${status}Count`];
        const tone = rowCount > 0 ? STATUS_TONES[status] : 'textSecondary';
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={status === value}
            style={[
              styles.tile,
              status === value && { borderColor: colors[tone] },
            ]}
            onPress={() => onChange(status)}
          >
            <Text variant="title" color={tone}>
              {formatNumber(rowCount)}
            </Text>
            <Text variant="caption">
              {t(`admin.import.statuses.${status}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: 80,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
}));
