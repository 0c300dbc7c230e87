package httpapi

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/booking"
)

func (s *Server) ListRooms(ctx context.Context, request api.ListRoomsRequestObject) (api.ListRoomsResponseObject, error) {
	rooms, err := s.Bookings.ListRooms(ctx, lo.FromPtr(request.Params.IncludeInactive))
	return api.ListRooms200JSONResponse{Items: convertItems(rooms, toRoomJSON)}, err
}

func (s *Server) CreateRoom(ctx context.Context, request api.CreateRoomRequestObject) (api.CreateRoomResponseObject, error) {
	body := request.Body
	room, err := s.Bookings.CreateRoom(ctx, body.Name, body.Capacity, body.SlotMinutes, toOrigin(ctx, request.Params.IdempotencyKey))
	return api.CreateRoom201JSONResponse(toRoomJSON(room)), err
}

func (s *Server) UpdateRoom(ctx context.Context, request api.UpdateRoomRequestObject) (api.UpdateRoomResponseObject, error) {
	body := request.Body
	patch := booking.RoomPatch{Name: body.Name, Capacity: body.Capacity, SlotMinutes: body.SlotMinutes, Active: body.Active}
	room, err := s.Bookings.UpdateRoom(ctx, request.ID.String(), patch)
	return api.UpdateRoom200JSONResponse(toRoomJSON(room)), err
}

func (s *Server) GetRoomImpact(ctx context.Context, request api.GetRoomImpactRequestObject) (api.GetRoomImpactResponseObject, error) {
	impact, err := s.Bookings.GetRoomImpact(ctx, request.ID.String(), request.Params.Capacity, request.Params.SlotMinutes)
	return api.GetRoomImpact200JSONResponse{UpcomingCount: impact.UpcomingCount, AffectedCount: impact.AffectedCount}, err
}

func (*Server) PreviewSlots(_ context.Context, request api.PreviewSlotsRequestObject) (api.PreviewSlotsResponseObject, error) {
	return api.PreviewSlots200JSONResponse{Items: convertItems(booking.GenerateSlots(request.Params.SlotMinutes), toTimeRangeJSON)}, nil
}

func toRoomJSON(room booking.Room) api.Room {
	return api.Room{ID: room.ID, Name: room.Name, Capacity: room.Capacity, SlotMinutes: room.SlotMinutes, Active: room.Active}
}

func toTimeRangeJSON(timeRange booking.TimeRange) api.TimeRange {
	return api.TimeRange{StartMin: timeRange.StartMin, EndMin: timeRange.EndMin}
}
