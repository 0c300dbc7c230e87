import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { LinkButton, Notice, SectionHeader } from '../../components';
import type { QueryResult } from '../../components/feedback/QueryView';
import { useNow } from '../../hooks/useOfficeTime';
import { selectIsOnline } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/typedHooks';
import type { Schemas } from '../../services/api/types';
import { ExpectedGuestRow } from './ExpectedGuestRow';
import { sortGuests } from './expectedGuests';

const MAX_PREVIEW_GUESTS = 3;

/** The next few guests on HR Home, with a link to the rest. Renders nothing if none is expected. */
export function ExpectedGuestsPreview({
  query,
}: {
  query: QueryResult<Schemas['ExpectedGuestList']>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const guests = sortGuests(query.data?.items ?? [], useNow());

  if (guests.length === 0) {
    return query.error && isOnline ? (
      <Notice
        icon={CircleAlert}
        tone="error"
        message={t('dashboard.expected.failed')}
        onPress={query.refetch}
      />
    ) : null;
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.expected.title')}
        action={
          guests.length > MAX_PREVIEW_GUESTS ? (
            <LinkButton
              label={t('dashboard.expected.seeAll', { total: guests.length })}
              onPress={() => navigation.navigate('ExpectedGuests')}
            />
          ) : null
        }
      />
      {guests.slice(0, MAX_PREVIEW_GUESTS).map(guest => (
        <ExpectedGuestRow key={guest.id} guest={guest} />
      ))}
    </>
  );
}
