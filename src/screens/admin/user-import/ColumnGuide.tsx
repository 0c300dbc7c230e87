import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Column,
  ListCard,
  Notice,
  Row,
  SectionHeader,
  Text,
} from '../../../components';
import { useGetAuthOptionsQuery } from '../../../services/api/authApi';
import { spacing } from '../../../themes';

// The server matches these names, so they are not translated.
const COLUMNS = ['email', 'name', 'department', 'role'] as const;

/** Explains an import file's columns, and how its users get a password. */
export function ColumnGuide() {
  const { t } = useTranslation();
  const { data: authOptions } = useGetAuthOptionsQuery();
  return (
    <>
      <SectionHeader title={t('admin.import.columnsTitle')} />
      <ListCard>
        {COLUMNS.map(column => (
          <Row key={column} style={styles.row}>
            <Column fill>
              <Text weight="medium">{column}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`admin.import.columns.${column}`)}
              </Text>
            </Column>
            {column === 'role' ? (
              <Badge label={t('admin.import.optional')} tone="textSecondary" />
            ) : null}
          </Row>
        ))}
      </ListCard>
      {authOptions ? (
        <Notice
          icon={KeyRound}
          tone="info"
          message={t(
            authOptions.passwordCodeEnabled
              ? 'admin.import.passwordByCode'
              : 'admin.import.passwordByReset',
          )}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
