package httpapi

import (
	"context"

	"foyer/server/api"
	"foyer/server/internal/visit"
)

func (s *Server) ListPurposes(ctx context.Context, _ api.ListPurposesRequestObject) (api.ListPurposesResponseObject, error) {
	purposes, err := s.Visits.ListPurposes(ctx)
	return api.ListPurposes200JSONResponse{Items: convertItems(purposes, toPurposeJSON)}, err
}

func (s *Server) CreatePurpose(ctx context.Context, request api.CreatePurposeRequestObject) (api.CreatePurposeResponseObject, error) {
	purpose, err := s.Visits.CreatePurpose(ctx, request.Body.Label, toOrigin(ctx, request.Params.IdempotencyKey))
	return api.CreatePurpose201JSONResponse(toPurposeJSON(purpose)), err
}

func (s *Server) UpdatePurpose(ctx context.Context, request api.UpdatePurposeRequestObject) (api.UpdatePurposeResponseObject, error) {
	purpose, err := s.Visits.UpdatePurpose(ctx, request.ID.String(), request.Body.Label, request.Body.Active)
	return api.UpdatePurpose200JSONResponse(toPurposeJSON(purpose)), err
}

func (s *Server) GetVisitorNotice(ctx context.Context, _ api.GetVisitorNoticeRequestObject) (api.GetVisitorNoticeResponseObject, error) {
	notice, err := s.Visits.GetNotice(ctx)
	return api.GetVisitorNotice200JSONResponse(toNoticeJSON(notice)), err
}

func (s *Server) SetVisitorNotice(ctx context.Context, request api.SetVisitorNoticeRequestObject) (api.SetVisitorNoticeResponseObject, error) {
	notice, err := s.Visits.SetNotice(ctx, *request.Body.Text)
	return api.SetVisitorNotice200JSONResponse(toNoticeJSON(notice)), err
}

func toPurposeJSON(purpose visit.Purpose) api.Purpose {
	return api.Purpose{ID: purpose.ID, Label: purpose.Label, Active: purpose.Active}
}

func toNoticeJSON(notice visit.Notice) api.VisitorNotice {
	if notice.Text == "" {
		return api.VisitorNotice{}
	}
	return api.VisitorNotice{ID: &notice.ID, Text: notice.Text}
}
