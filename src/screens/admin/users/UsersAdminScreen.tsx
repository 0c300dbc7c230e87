import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonRows,
  Toolbar,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { getPageItems } from '../../../services/api/requests';
import { useListUsersInfiniteQuery } from '../../../services/api/usersApi';
import { UserRow } from './UserRow';

export function UsersAdminScreen({ navigation }: ScreenProps<'UsersAdmin'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('admin.users.title')} />}
      footer={
        <Row gap="sm" wrap>
          <Button
            variant="secondary"
            icon={FileUp}
            label={t('admin.users.import')}
            fill
            onPress={() => navigation.navigate('UserImport')}
          />
          <Button
            icon={Plus}
            label={t('admin.users.add')}
            fill
            onPress={() => navigation.navigate('UserForm')}
          />
        </Row>
      }
    >
      <UserSearch />
    </Screen>
  );
}

function UserSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const clearSearch = useCallback(() => setSearchText(''), []);
  return (
    <>
      <Toolbar>
        <SearchField
          label={t('admin.users.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <UserList searchText={debouncedText} onClearSearch={clearSearch} />
    </>
  );
}

interface UserListProps {
  searchText: string;
  onClearSearch(): void;
}

const UserList = memo(({ searchText, onClearSearch }: UserListProps) => {
  const { t } = useTranslation();
  const query = useListUsersInfiniteQuery({
    q: searchText,
    includeInactive: true,
  });
  const hasNoColleagues =
    searchText === '' && query.currentData?.pages[0]?.items.length === 1;
  return (
    <QueryList
      query={query}
      keepsPreviousData
      skeleton={<SkeletonRows rowCount={8} rowHeight={50} />}
      getItems={data => getPageItems(data)}
      getItemKey={user => user.id}
      itemGap={0}
      renderItem={user => (
        <>
          <UserRow {...user} />
          {hasNoColleagues ? (
            <EmptyState
              icon={UserRoundPlus}
              message={t('admin.users.noColleagues')}
            />
          ) : null}
        </>
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          message={t('admin.users.noMatch')}
          action={{
            label: t('common.actions.clearSearch'),
            onPress: onClearSearch,
          }}
        />
      }
    />
  );
});
