import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, ProgressBar, Row, Text } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import { spacing } from '../../themes';
import { joinDetails } from '../../utils/text';
import {
  countPeople,
  getHeadcount,
  type RollCallGroups,
} from './rollCallGroups';

export function HeadcountCard({
  groups,
  generatedAt,
}: {
  groups: RollCallGroups;
  generatedAt: string;
}) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { safeCount, totalCount } = getHeadcount(groups);
  const mayHaveLeftCount = countPeople(groups.mayHaveLeft);
  const startedAtMs = groups.safe[0]?.markedAtMs;
  const outstandingText = joinDetails(
    safeCount < totalCount &&
      t('rollCall.stillToFind', { count: totalCount - safeCount }),
    mayHaveLeftCount > 0 &&
      t('rollCall.mayHaveLeft', { count: mayHaveLeftCount }),
  );
  return (
    <Card style={styles.card}>
      <Column>
        <Row wrap gap="xs" style={styles.titleRow}>
          <Text variant="display" aria-live="polite">
            {t('rollCall.headcount', { safeCount, totalCount })}
          </Text>
          {startedAtMs ? (
            <Badge
              tone="error"
              label={t('rollCall.started', {
                time: formatTimestamp(startedAtMs),
              })}
            />
          ) : null}
        </Row>
        <Text color={outstandingText ? 'textSecondary' : 'accentText'}>
          {outstandingText || t('rollCall.everyoneFound')}
        </Text>
      </Column>
      <ProgressBar fraction={safeCount / Math.max(totalCount, 1)} />
      <Text variant="caption" color="textSecondary">
        {t('rollCall.listAge', { time: formatTimestamp(generatedAt) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  titleRow: { justifyContent: 'space-between' },
});
