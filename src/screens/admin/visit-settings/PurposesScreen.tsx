import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
  SkeletonRows,
  Text,
} from '../../../components';
import type { Purpose } from '../../../services/api/types';
import { useListPurposesQuery } from '../../../services/api/visitSettingsApi';
import { spacing } from '../../../themes';
import { ADMIN_CARD_HEIGHT, AdminCard } from '../AdminCard';
import { PurposeSheet } from './PurposeSheet';

export function PurposesScreen() {
  const { t } = useTranslation();
  const query = useListPurposesQuery();
  const [editedPurpose, setEditedPurpose] = useState<Purpose | 'new' | null>(
    null,
  );
  return (
    <Screen
      header={<ScreenHeader title={t('admin.purposes.title')} />}
      footer={
        <Button
          icon={Plus}
          label={t('admin.purposes.add')}
          onPress={() => setEditedPurpose('new')}
        />
      }
    >
      <QueryList
        query={query}
        skeleton={<SkeletonRows rowCount={4} rowHeight={ADMIN_CARD_HEIGHT} />}
        header={
          <Text color="textSecondary" style={styles.introduction}>
            {t('admin.purposes.introduction')}
          </Text>
        }
        getItems={data => data.items}
        getItemKey={purpose => purpose.id}
        renderItem={purpose => (
          <PurposeCard {...purpose} onEdit={setEditedPurpose} />
        )}
        emptyState={
          <EmptyState icon={Tags} message={t('admin.purposes.empty')} />
        }
      />
      {editedPurpose ? (
        <PurposeSheet
          purpose={editedPurpose === 'new' ? undefined : editedPurpose}
          onClose={() => setEditedPurpose(null)}
        />
      ) : null}
    </Screen>
  );
}

interface PurposeCardProps extends Purpose {
  onEdit(purpose: Purpose): void;
}

const PurposeCard = memo(({ onEdit, ...purpose }: PurposeCardProps) => (
  <AdminCard
    icon={Tag}
    title={purpose.label}
    isDeactivated={!purpose.active}
    onPress={() => onEdit(purpose)}
  />
));

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.lg },
});
