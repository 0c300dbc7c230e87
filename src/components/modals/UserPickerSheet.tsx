import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getPageItems } from '../../services/api/requests';
import type { User } from '../../services/api/types';
import { useListUsersInfiniteQuery } from '../../services/api/usersApi';
import { Touchable } from '../buttons/Touchable';
import { EmptyState } from '../feedback/EmptyState';
import { QueryList } from '../feedback/QueryList';
import { SearchField } from '../inputs/SearchField';
import { Toolbar } from '../layout/Toolbar';
import { PersonRow } from '../list-items/PersonRow';
import { SelectionMark } from '../list-items/SelectionMark';
import { Sheet } from './Sheet';

interface UserPickerSheetProps {
  title: string;
  selectionMode: 'single' | 'multiple';
  selectedIds: string[];
  /** Called for a tap on any user, selected or not. */
  onSelect(user: User): void;
  onClose(): void;
  excludedId?: string;
  footer?: ReactNode;
}

/** Searches the office's active users on the server. */
export function UserPickerSheet({
  selectionMode,
  selectedIds,
  onSelect,
  excludedId,
  ...sheetProps
}: UserPickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListUsersInfiniteQuery({
    q: useDebouncedValue(searchText.trim()),
  });
  return (
    <Sheet hasList {...sheetProps}>
      <Toolbar>
        <SearchField
          label={t('common.userPicker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <QueryList
        query={query}
        keepsPreviousData
        getItems={data =>
          getPageItems(data).filter(user => user.id !== excludedId)
        }
        getItemKey={user => user.id}
        itemGap={0}
        renderItem={user => (
          <Touchable
            role={selectionMode === 'single' ? 'radio' : 'checkbox'}
            aria-checked={selectedIds.includes(user.id)}
            onPress={() => onSelect(user)}
          >
            <PersonRow name={user.displayName} detail={user.department}>
              <SelectionMark isSelected={selectedIds.includes(user.id)} />
            </PersonRow>
          </Touchable>
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            message={t(
              searchText
                ? 'common.userPicker.noMatch'
                : 'common.userPicker.empty',
            )}
            action={
              searchText
                ? {
                    label: t('common.actions.clearSearch'),
                    onPress: () => setSearchText(''),
                  }
                : undefined
            }
          />
        }
      />
    </Sheet>
  );
}
