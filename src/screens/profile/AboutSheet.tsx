import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { DetailRow, ListCard, Logo, Row, Sheet, Text } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePlatform } from '../../platform/PlatformContext';
import { selectTimeZone } from '../../redux/clockSlice';
import { useAppSelector } from '../../redux/typedHooks';

export function AboutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { apiBaseUrl } = usePlatform().config;
  const timeZone = useAppSelector(selectTimeZone);
  return (
    <Sheet title={t('profile.about.title')} onClose={onClose}>
      <Row>
        <Logo size={56} />
        <Text color="textSecondary">{t('profile.about.description')}</Text>
      </Row>
      <ListCard>
        <DetailRow
          icon={Tag}
          label={t('profile.about.version')}
          value={version}
        />
        <DetailRow
          icon={Globe}
          label={t('profile.about.timeZone')}
          value={timeZone}
        />
        <DetailRow
          icon={Server}
          label={t('profile.about.server')}
          value={apiBaseUrl}
        />
        <DetailRow
          icon={Mail}
          label={t('profile.about.account')}
          value={email}
        />
      </ListCard>
    </Sheet>
  );
}
