import { getPageItems } from '../../services/api/requests';
import { useListRoomsQuery } from '../../services/api/roomsApi';
import { useListUsersInfiniteQuery } from '../../services/api/usersApi';

/** Returns what a new office still lacks. Each flag is false until its list has loaded. */
export function useSetupSteps() {
  const { data: rooms } = useListRoomsQuery({});
  const { data: users } = useListUsersInfiniteQuery({ q: '' });
  const needsRoom = rooms?.items.length === 0;
  const needsColleague = users !== undefined && getPageItems(users).length < 2;
  return { needsRoom, needsColleague, needsSetup: needsRoom || needsColleague };
}
