import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { useNow } from '../../../hooks/useOfficeTime';
import { useWrite } from '../../../hooks/useWrite';
import type { Visit } from '../../../services/api/types';
import { useClockOutMutation } from '../../../services/api/visitsApi';
import { getVisitStatus } from '../visitStatus';
import { EditClockOutSheet } from './EditClockOutSheet';

export function ClockOutActions({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const status = getVisitStatus(visit, useNow());
  const [isEditing, setIsEditing] = useState(false);
  const [clockOut] = useClockOutMutation();
  const { runWrite, isWriting } = useWrite({
    write: () => clockOut(visit.id).unwrap(),
    successMessage: t('visits.clockOut.success'),
  });
  return (
    <Row gap="sm" wrap>
      <Button
        variant={status === 'missed' ? 'primary' : 'secondary'}
        label={t('visits.editClockOut.title')}
        requiresConnection
        fill
        onPress={() => setIsEditing(true)}
      />
      {status === 'inside' ? (
        <Button
          icon={LogOut}
          label={t('visits.clockOut.action')}
          isLoading={isWriting}
          requiresConnection
          fill
          onPress={runWrite}
        />
      ) : null}
      {isEditing ? (
        <EditClockOutSheet visit={visit} onClose={() => setIsEditing(false)} />
      ) : null}
    </Row>
  );
}
