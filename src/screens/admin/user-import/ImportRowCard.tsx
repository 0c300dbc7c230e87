import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Row, Text } from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { formatCellError } from './importErrors';
import { STATUS_TONES } from './importStatus';

export const ImportRowCard = memo(({ row }: { row: Schemas['ImportRow'] }) => {
  const { t } = useTranslation();
  const tone = STATUS_TONES[row.status];
  const roleLabel =
    row.role === 'hr' || row.role === 'employee'
      ? t(`common.roles.${row.role}`)
      : row.role;
  return (
    <Card accessible tone={tone} style={styles.card}>
      <Row gap="sm">
        <Column fill>
          <Text weight="medium" numberOfLines={1}>
            {row.displayName || t('admin.import.noName')}
          </Text>
        </Column>
        <Badge
          label={t('admin.import.rowNumber', { rowNumber: row.rowNumber })}
          tone={tone}
        />
      </Row>
      {row.email ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {row.email}
        </Text>
      ) : null}
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {joinDetails(roleLabel, row.department)}
      </Text>
      {row.errors.map(formatCellError).map(message => (
        <Text key={message} variant="label" color="error" style={styles.error}>
          {message}
        </Text>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  error: { paddingTop: spacing.xs },
});
