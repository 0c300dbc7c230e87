import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, SectionHeader } from '../../components';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import type { Visitor } from '../../services/api/types';
import { spacing } from '../../themes';
import { formatVisitorName } from '../../utils/visitorName';
import { ImageThumbnails } from '../visits/ImageThumbnails';
import { AnonymizeButton } from './AnonymizeButton';
import { VisitorDetails } from './VisitorDetails';

/** Everything that Visitor Profile shows above the visit history. */
export function VisitorSummary({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.summary}>
      <IllustratedHeading
        title={formatVisitorName(visitor.name)}
        subtitle={visitor.company}
      >
        <Avatar name={visitor.name} size={84} />
      </IllustratedHeading>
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
  summary: { paddingBottom: spacing.sm },
});
