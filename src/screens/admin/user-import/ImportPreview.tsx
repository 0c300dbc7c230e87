import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  Notice,
  Row,
  ScrollContent,
  Text,
} from '../../../components';
import { useContentPadding } from '../../../components/layout/Screen';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { ImportRowCard } from './ImportRowCard';
import { getInitialStatus } from './importStatus';
import { StatusFilter } from './StatusFilter';

interface ImportPreviewProps {
  fileName: string;
  preview: Schemas['ImportResult'];
}

/** The rows of a dry run, one status at a time. */
export function ImportPreview({ fileName, preview }: ImportPreviewProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const [status, setStatus] = useState(getInitialStatus(preview));
  const rows = useMemo(
    () => preview.rows.filter(row => row.status === status),
    [preview, status],
  );

  if (preview.rows.length === 0) {
    return (
      <ScrollContent>
        <FileCard fileName={fileName} preview={preview} />
        <EmptyState icon={CircleCheck} message={t('admin.import.upToDate')} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRowCard row={item} />}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <FileCard fileName={fileName} preview={preview} />
          {preview.invalidCount > 0 ? (
            <Notice
              icon={CircleAlert}
              tone="error"
              message={t('admin.import.fixRows', {
                count: preview.invalidCount,
              })}
            />
          ) : null}
          <StatusFilter preview={preview} value={status} onChange={setStatus} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={CircleCheck}
          message={t(`admin.import.noRows.${status}`)}
        />
      }
    />
  );
}

function FileCard({ fileName, preview }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { rows, unchangedCount } = preview;
  return (
    <Card>
      <Row>
        <Icon icon={FileSpreadsheet} color="accentText" size={28} />
        <Column fill>
          <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('admin.import.rowCount', {
                count: rows.length + unchangedCount,
              }),
              unchangedCount > 0 &&
                t('admin.import.unchangedCount', { count: unchangedCount }),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
});
