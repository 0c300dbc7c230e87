package booking

import "foyer/server/internal/officetime"

// Bookable hours, as minutes of the day.
const (
	OpeningMin = 600
	ClosingMin = 1080
)

// TimeRange is the minutes of a day from StartMin, inclusive, to EndMin, exclusive.
type TimeRange struct {
	StartMin int `gorm:"not null"`
	EndMin   int `gorm:"not null"`
}

// Overlaps reports whether the ranges share a minute.
func (r TimeRange) Overlaps(other TimeRange) bool {
	return max(r.StartMin, other.StartMin) < min(r.EndMin, other.EndMin)
}

// Slot is one step of a room's grid on a date.
type Slot struct {
	TimeRange
	Status Status
	// Occupancy is the booking that overlaps the slot, or nil.
	Occupancy *Occupancy
}

// GenerateSlots returns the ranges of slotMinutes length from OpeningMin that end by ClosingMin.
func GenerateSlots(slotMinutes int) []TimeRange {
	slots := make([]TimeRange, 0, (ClosingMin-OpeningMin)/slotMinutes)
	for startMin := OpeningMin; startMin+slotMinutes <= ClosingMin; startMin += slotMinutes {
		slots = append(slots, TimeRange{StartMin: startMin, EndMin: startMin + slotMinutes})
	}
	return slots
}

func getTimeStatus(date officetime.Date, timeRange TimeRange, now officetime.WallTime) Status {
	switch {
	case now.HasReached(date, timeRange.EndMin):
		return StatusPast
	case now.HasReached(date, timeRange.StartMin):
		return StatusOngoing
	default:
		return StatusBooked
	}
}

// buildSlots returns the room's grid on date. occupancies are the room's bookings, by StartMin.
func buildSlots(room Room, date officetime.Date, occupancies []Occupancy, now officetime.WallTime) []Slot {
	grid := GenerateSlots(room.SlotMinutes)
	slots := make([]Slot, len(grid))
	for slotIndex, timeRange := range grid {
		slot := Slot{TimeRange: timeRange, Status: StatusFree}
		// After a change of SlotMinutes several bookings can overlap one slot. It shows the first that has not ended.
		for index, occupancy := range occupancies {
			if occupancy.Overlaps(timeRange) && (slot.Status == StatusFree || slot.Status == StatusPast) {
				slot.Occupancy, slot.Status = &occupancies[index], getTimeStatus(date, occupancy.TimeRange, now)
			}
		}
		if now.HasReached(date, timeRange.EndMin) {
			slot.Status = StatusPast
		}
		slots[slotIndex] = slot
	}
	return slots
}
