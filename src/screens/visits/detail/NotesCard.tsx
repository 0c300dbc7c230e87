import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Text, Touchable } from '../../../components';
import type { Visit } from '../../../services/api/types';
import { EditNotesSheet } from './EditNotesSheet';

export function NotesCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={
          visit.notes
            ? `${t('visits.notes.edit')}: ${visit.notes}`
            : t('visits.notes.add')
        }
        onPress={() => setIsEditing(true)}
      >
        <Card>
          <Row>
            <Column fill>
              <Text variant="caption" color="textSecondary">
                {t('visits.notes.label')}
              </Text>
              <Text color={visit.notes ? 'textPrimary' : 'accentText'}>
                {visit.notes || t('visits.notes.add')}
              </Text>
            </Column>
            <Icon icon={Pencil} color="accentText" />
          </Row>
        </Card>
      </Touchable>
      {isEditing ? (
        <EditNotesSheet visit={visit} onClose={() => setIsEditing(false)} />
      ) : null}
    </>
  );
}
