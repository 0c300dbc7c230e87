package httpapi

import (
	"context"

	"foyer/server/api"
	"foyer/server/internal/booking"
	"foyer/server/internal/officetime"
)

func (s *Server) GetSchedule(ctx context.Context, request api.GetScheduleRequestObject) (api.GetScheduleResponseObject, error) {
	schedules, err := s.Bookings.GetSchedule(ctx, officetime.Date(request.Params.Date))
	return api.GetSchedule200JSONResponse{Date: request.Params.Date, Items: convertItems(schedules, toRoomScheduleJSON)}, err
}

func (s *Server) ListRoomSlots(ctx context.Context, request api.ListRoomSlotsRequestObject) (api.ListRoomSlotsResponseObject, error) {
	slots, err := s.Bookings.ListRoomSlots(ctx, request.ID.String(), officetime.Date(request.Params.Date))
	return api.ListRoomSlots200JSONResponse{Items: convertItems(slots, toSlotJSON)}, err
}

func (s *Server) SuggestRooms(ctx context.Context, request api.SuggestRoomsRequestObject) (api.SuggestRoomsResponseObject, error) {
	suggestions, err := s.Bookings.SuggestRooms(ctx, request.Params.PeopleCount, request.Params.DurationMinutes)
	return api.SuggestRooms200JSONResponse{Items: convertItems(suggestions, toSuggestionJSON)}, err
}

func toRoomScheduleJSON(schedule booking.RoomSchedule) api.RoomSchedule {
	return api.RoomSchedule{Room: toRoomJSON(schedule.Room), Slots: convertItems(schedule.Slots, toSlotJSON)}
}

func toSlotJSON(slot booking.Slot) api.Slot {
	converted := api.Slot{StartMin: slot.StartMin, EndMin: slot.EndMin, Status: api.SlotStatus(slot.Status)}
	if occupancy := slot.Occupancy; occupancy != nil {
		converted.BookingID, converted.BookingStartMin, converted.BookingEndMin = &occupancy.BookingID, &occupancy.StartMin, &occupancy.EndMin
	}
	return converted
}

func toSuggestionJSON(suggestion booking.Suggestion) api.RoomSuggestion {
	return api.RoomSuggestion{Room: toRoomJSON(suggestion.Room), Date: string(suggestion.Date), StartMin: suggestion.StartMin, EndMin: suggestion.EndMin}
}
