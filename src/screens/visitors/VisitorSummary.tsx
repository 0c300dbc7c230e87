import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, SectionHeader, Text } from '../../components';
import type { Visitor } from '../../services/api/types';
import { spacing } from '../../themes';
import { ImageThumbnails } from '../visits/ImageThumbnails';
import { AnonymizeButton } from './AnonymizeButton';
import { VisitorDetails } from './VisitorDetails';

/** Everything that Visitor Profile shows above the visit history. */
export function VisitorSummary({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.section}>
      <Column centered gap="sm" style={styles.section}>
        <Avatar name={visitor.name} size={84} />
        <Column style={styles.names}>
          <Text role="heading" variant="title" align="center">
            {visitor.name || t('common.anonymizedVisitor')}
          </Text>
          {visitor.company ? (
            <Text color="textSecondary" align="center">
              {visitor.company}
            </Text>
          ) : null}
        </Column>
      </Column>
      <VisitorDetails visitor={visitor} />
      {visitor.idPhotoPath ? (
        <ImageThumbnails idPhotoPath={visitor.idPhotoPath} />
      ) : null}
      {visitor.anonymizedAt ? null : <AnonymizeButton visitor={visitor} />}
      <SectionHeader
        title={t('visitors.visitCount', { count: visitor.visitCount })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
  names: { alignSelf: 'stretch' },
});
