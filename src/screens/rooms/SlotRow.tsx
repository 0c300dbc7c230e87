import { useRecyclingState } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import type { RoomSchedule, Slot } from '../../services/api/types';
import { SlotButton } from './SlotButton';
import type { Reservation } from './slots';
import { useScaledWidth } from './useScaledWidth';

const SLOT_WIDTH_24_HOUR = 76;
const SLOT_WIDTH_12_HOUR = 92;
const SLOT_GAP = 6;

/** The distance from a room card's edge to its text and its first slot. */
export const CARD_INSET = 14;

export interface SlotRowProps {
  schedule: RoomSchedule;
  /** A reservation on the schedule's date, whose slots are marked. */
  selection?: Reservation;
  isSlotEnabled(slot: Slot): boolean;
  onSlotPress(slot: Slot, schedule: RoomSchedule): void;
}

/** A room's slots. The row stays at the current time until the user drags it. */
export function SlotRow({
  schedule,
  selection,
  isSlotEnabled,
  onSlotPress,
}: SlotRowProps) {
  const { room, slots } = schedule;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [wasDragged, setWasDragged] = useRecyclingState(false, [room.id]);
  const slotWidth = useScaledWidth(
    usePlatform().locale.uses24HourClock()
      ? SLOT_WIDTH_24_HOUR
      : SLOT_WIDTH_12_HOUR,
  );
  // The latest past slot stays in view, before the current one.
  const pastSlotCount = slots.filter(slot => slot.status === 'past').length;
  const currentOffset = Math.max(0, pastSlotCount - 1) * (slotWidth + SLOT_GAP);

  const scrollToCurrentTime = useCallback(() => {
    if (!wasDragged) {
      scrollRef.current?.scrollTo({ x: currentOffset, animated: false });
    }
  }, [currentOffset, wasDragged]);
  useLayoutEffect(scrollToCurrentTime, [scrollToCurrentTime]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      contentContainerStyle={styles.slots}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToCurrentTime}
      onScrollBeginDrag={() => setWasDragged(true)}
    >
      {/* Index keys let a recycled row reuse its views for another room. */}
      {slots.map((slot, index) => (
        <SlotButton
          key={index}
          roomName={room.name}
          slot={slot}
          width={slotWidth}
          isSelected={
            selection?.roomId === room.id &&
            slot.startMin < selection.endMin &&
            slot.endMin > selection.startMin
          }
          disabled={!isSlotEnabled(slot)}
          onPress={() => onSlotPress(slot, schedule)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slots: { gap: SLOT_GAP, paddingHorizontal: CARD_INSET },
});
