import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../../components';

/** The visitor notice in the wording that the visitor signed. */
export function SignedNotice({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <Text variant="caption" color="textSecondary">
        {t('visits.detail.signedNotice')}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}
