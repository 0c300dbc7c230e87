package httpapi

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/officetime"
	"foyer/server/internal/paging"
	"foyer/server/internal/visit"
)

func (s *Server) ListVisits(ctx context.Context, request api.ListVisitsRequestObject) (api.ListVisitsResponseObject, error) {
	page, err := s.Visits.ListVisits(ctx, toVisitFilter(request.Params), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListVisits200JSONResponse(s.toVisitPageJSON(page)), err
}

func (s *Server) ListVisitorVisits(ctx context.Context, request api.ListVisitorVisitsRequestObject) (api.ListVisitorVisitsResponseObject, error) {
	page, err := s.Visits.ListVisitorVisits(ctx, request.ID.String(), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListVisitorVisits200JSONResponse(s.toVisitPageJSON(page)), err
}

func (s *Server) GetVisit(ctx context.Context, request api.GetVisitRequestObject) (api.GetVisitResponseObject, error) {
	detail, err := s.Visits.GetVisitDetail(ctx, request.ID.String())
	return api.GetVisit200JSONResponse{
		Visit:         s.toVisitJSON(detail.Visit),
		Visitor:       toVisitorJSON(detail.Visitor),
		ClockOutEdits: convertItems(detail.ClockOutEdits, toClockOutEditJSON),
		NoticeText:    lo.EmptyableToPtr(detail.NoticeText),
		Meeting:       (*api.MeetingReference)(detail.Meeting),
	}, err
}

func (s *Server) CreateVisit(ctx context.Context, request api.CreateVisitRequestObject) (api.CreateVisitResponseObject, error) {
	body := request.Body
	input := visit.CheckInInput{
		VisitorID:     body.VisitorID,
		Purpose:       body.Purpose,
		HostID:        body.HostID,
		Department:    body.Department,
		PartySize:     body.PartySize,
		SignaturePath: body.SignaturePath,
		Notes:         lo.FromPtr(body.Notes),
		GuestID:       body.GuestID,
		NoticeID:      body.NoticeID,
	}
	created, err := s.Visits.CheckIn(ctx, input, toOrigin(ctx, request.Params.IdempotencyKey))
	return api.CreateVisit201JSONResponse(s.toVisitJSON(created)), err
}

func (s *Server) UpdateVisit(ctx context.Context, request api.UpdateVisitRequestObject) (api.UpdateVisitResponseObject, error) {
	updated, err := s.Visits.UpdateNotes(ctx, request.ID.String(), request.Body.Notes)
	return api.UpdateVisit200JSONResponse(s.toVisitJSON(updated)), err
}

func (s *Server) ClockOut(ctx context.Context, request api.ClockOutRequestObject) (api.ClockOutResponseObject, error) {
	updated, err := s.Visits.ClockOut(ctx, request.ID.String())
	return api.ClockOut200JSONResponse(s.toVisitJSON(updated)), err
}

func (s *Server) EditClockOut(ctx context.Context, request api.EditClockOutRequestObject) (api.EditClockOutResponseObject, error) {
	updated, err := s.Visits.EditClockOut(ctx, request.ID.String(), request.Body.ClockOut)
	return api.EditClockOut200JSONResponse(s.toVisitJSON(updated)), err
}

func toVisitFilter(params api.ListVisitsParams) visit.Filter {
	return visit.Filter{
		Scope:   visit.Scope(lo.FromPtr(params.Filter)),
		Purpose: lo.FromPtr(params.Purpose),
		From:    officetime.Date(lo.FromPtr(params.From)),
		To:      officetime.Date(lo.FromPtr(params.To)),
	}
}

func (s *Server) toVisitPageJSON(page paging.Page[visit.Visit]) api.VisitPage {
	return api.VisitPage{Items: convertItems(page.Items, s.toVisitJSON), NextCursor: lo.EmptyableToPtr(page.NextCursor)}
}

func (s *Server) toVisitJSON(stored visit.Visit) api.Visit {
	return api.Visit{
		ID:               stored.ID,
		VisitorID:        stored.VisitorID,
		VisitorName:      stored.VisitorName,
		VisitorCompany:   lo.EmptyableToPtr(stored.VisitorCompany),
		Purpose:          stored.Purpose,
		HostID:           stored.HostID,
		HostName:         stored.HostName,
		Department:       stored.Department,
		PartySize:        stored.PartySize,
		ClockIn:          stored.ClockIn,
		ClockOut:         stored.ClockOut,
		ClockOutEdited:   stored.ClockOutEdited,
		Status:           api.VisitStatus(stored.Status),
		MissedClockOut:   s.Visits.IsMissedClockOut(stored),
		ClockOutDeadline: s.Visits.GetClockOutDeadline(stored.ClockIn),
		SignaturePath:    stored.SignaturePath,
		Notes:            lo.EmptyableToPtr(stored.Notes),
		CreatedBy:        stored.CreatedBy,
		DayKey:           string(stored.DayKey),
	}
}

func toClockOutEditJSON(edit visit.ClockOutEdit) api.ClockOutEdit {
	return api.ClockOutEdit{EditedAt: edit.EditedAt, EditedByName: edit.EditedByName, PreviousClockOut: edit.PreviousClockOut, ClockOut: edit.ClockOut}
}
