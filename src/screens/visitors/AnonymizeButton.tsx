import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import type { Visitor } from '../../services/api/types';
import { useAnonymizeVisitorMutation } from '../../services/api/visitorsApi';

export function AnonymizeButton({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [anonymizeVisitor] = useAnonymizeVisitorMutation();
  const closeSheet = () => setIsConfirming(false);
  const { runWrite, isWriting } = useWrite({
    write: () => anonymizeVisitor(visitor.id).unwrap(),
    successMessage: t('visitors.anonymize.success'),
    onSuccess: closeSheet,
  });
  return (
    <>
      <Button
        variant="danger"
        size="small"
        icon={UserX}
        label={t('visitors.anonymize.action')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('visitors.anonymize.title', { name: visitor.name })}
          message={t('visitors.anonymize.message')}
          confirmButton={{
            variant: 'danger',
            label: t('visitors.anonymize.confirm'),
            isLoading: isWriting,
            requiresConnection: true,
            onPress: runWrite,
          }}
          onClose={closeSheet}
        >
          <Notice
            icon={TriangleAlert}
            tone="warning"
            message={t('visitors.anonymize.warning')}
          />
        </ConfirmSheet>
      ) : null}
    </>
  );
}
