import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
  TimeZoneNote,
  Toolbar,
} from '../../components';
import { useNow } from '../../hooks/useOfficeTime';
import { useListExpectedGuestsQuery } from '../../services/api/visitsApi';
import { ExpectedGuestRow } from './ExpectedGuestRow';
import { filterGuests, sortGuests } from './expectedGuests';

export function ExpectedGuestsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useListExpectedGuestsQuery();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim();

  const emptyState = searchTerm ? (
    <EmptyState
      icon={SearchX}
      message={t('dashboard.expected.noMatch')}
      action={{
        label: t('common.actions.clearSearch'),
        onPress: () => setSearchText(''),
      }}
    />
  ) : (
    <EmptyState icon={CircleCheck} message={t('dashboard.expected.empty')} />
  );
  return (
    <Screen header={<ScreenHeader title={t('dashboard.expected.title')} />}>
      <TimeZoneNote />
      <Toolbar>
        <SearchField
          label={t('dashboard.expected.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <QueryList
        query={query}
        getItems={({ items }) =>
          sortGuests(filterGuests(items, searchTerm), now)
        }
        getItemKey={guest => guest.id}
        renderItem={guest => <ExpectedGuestRow guest={guest} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
