import type { ReactElement } from 'react';
import { QueryList, SkeletonRows } from '../../components';
import { RoomCard } from './RoomCard';
import type { SlotRowProps } from './SlotRow';
import type { useSchedule } from './useSchedule';

const ROOM_CARD_HEIGHT = 132;

interface RoomListProps
  extends ReturnType<typeof useSchedule>, Omit<SlotRowProps, 'schedule'> {
  emptyState: ReactElement;
}

/** One card of slots for each room. */
export function RoomList({
  query,
  schedules,
  emptyState,
  ...slotProps
}: RoomListProps) {
  return (
    <QueryList
      query={query}
      skeleton={<SkeletonRows rowHeight={ROOM_CARD_HEIGHT} />}
      getItems={() => schedules}
      getItemKey={({ room }) => room.id}
      renderItem={schedule => <RoomCard schedule={schedule} {...slotProps} />}
      emptyState={emptyState}
    />
  );
}
