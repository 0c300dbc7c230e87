import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, SearchField, Toolbar } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { VisitorResults } from './VisitorResults';

export function VisitorSearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('visitors.search.title')} />}>
      <VisitorSearch />
    </Screen>
  );
}

function VisitorSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText.trim());
  const clearSearch = useCallback(() => setSearchText(''), []);
  return (
    <>
      <Toolbar>
        <SearchField
          label={t('visitors.search.label')}
          value={searchText}
          autoFocus
          onChangeText={setSearchText}
        />
      </Toolbar>
      <VisitorResults searchTerm={searchTerm} onClearSearch={clearSearch} />
    </>
  );
}
