import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { DetailRow, ListCard, Notice } from '../../components';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Visitor } from '../../services/api/types';

/** A visitor's phone, email and ID, or who anonymized them and when. */
export function VisitorDetails({ visitor }: { visitor: Visitor }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, getDayKey } = useFormatters();
  const { callPhone, composeEmail } = useContactLinks();
  const { phone, email, anonymizedAt } = visitor;

  if (anonymizedAt) {
    return (
      <Notice
        icon={ShieldCheck}
        tone="info"
        message={t('visitors.anonymize.audit', {
          name: visitor.anonymizedByName,
          date: formatDate(getDayKey(anonymizedAt), 'short'),
          time: formatTime(anonymizedAt),
        })}
      />
    );
  }
  return (
    <ListCard>
      <DetailRow
        icon={Phone}
        label={t('visitors.phone')}
        value={phone}
        onPress={() => callPhone(phone)}
      />
      {email ? (
        <DetailRow
          icon={Mail}
          label={t('visitors.email')}
          value={email}
          onPress={() => composeEmail(email)}
        />
      ) : null}
      <DetailRow
        icon={IdCard}
        label={t(`common.idTypes.${visitor.idType}`)}
        value={visitor.idNumberMasked}
      />
    </ListCard>
  );
}
