package httpapi

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/visit"
)

func (s *Server) ListVisitors(ctx context.Context, request api.ListVisitorsRequestObject) (api.ListVisitorsResponseObject, error) {
	params := request.Params
	criteria := visit.VisitorSearch{Text: lo.FromPtr(params.Q), Phone: lo.FromPtr(params.Phone), Email: lo.FromPtr(params.Email)}
	page, err := s.Visits.ListVisitors(ctx, criteria, toPageRequest(params.Cursor, params.Limit))
	return api.ListVisitors200JSONResponse{Items: convertItems(page.Items, toVisitorJSON), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, err
}

func (s *Server) GetVisitor(ctx context.Context, request api.GetVisitorRequestObject) (api.GetVisitorResponseObject, error) {
	visitor, err := s.Visits.GetVisitor(ctx, request.ID.String())
	return api.GetVisitor200JSONResponse(toVisitorJSON(visitor)), err
}

func (s *Server) CreateVisitor(ctx context.Context, request api.CreateVisitorRequestObject) (api.CreateVisitorResponseObject, error) {
	body := request.Body
	input := visit.VisitorInput{
		Name:             &body.Name,
		Phone:            &body.Phone,
		Email:            body.Email,
		Company:          body.Company,
		IDType:           new(string(body.IDType)),
		IDNumber:         &body.IDNumber,
		IDPhotoPath:      body.IDPhotoPath,
		AllowSharedPhone: lo.FromPtr(body.AllowSharedPhone),
	}
	visitor, err := s.Visits.CreateVisitor(ctx, input, toOrigin(ctx, request.Params.IdempotencyKey))
	return api.CreateVisitor201JSONResponse(toVisitorJSON(visitor)), err
}

func (s *Server) UpdateVisitor(ctx context.Context, request api.UpdateVisitorRequestObject) (api.UpdateVisitorResponseObject, error) {
	body := request.Body
	visitor, err := s.Visits.UpdateVisitor(ctx, request.ID.String(), visit.VisitorInput{
		Name:             body.Name,
		Phone:            body.Phone,
		Email:            body.Email,
		Company:          body.Company,
		IDType:           (*string)(body.IDType),
		IDNumber:         body.IDNumber,
		IDPhotoPath:      body.IDPhotoPath,
		AllowSharedPhone: lo.FromPtr(body.AllowSharedPhone),
	})
	return api.UpdateVisitor200JSONResponse(toVisitorJSON(visitor)), err
}

func (s *Server) AnonymizeVisitor(ctx context.Context, request api.AnonymizeVisitorRequestObject) (api.AnonymizeVisitorResponseObject, error) {
	visitor, err := s.Visits.AnonymizeVisitor(ctx, request.ID.String())
	return api.AnonymizeVisitor200JSONResponse(toVisitorJSON(visitor)), err
}

func (s *Server) GetCheckInDefaults(ctx context.Context, request api.GetCheckInDefaultsRequestObject) (api.GetCheckInDefaultsResponseObject, error) {
	defaults, err := s.Visits.GetCheckInDefaults(ctx, request.ID.String())
	response := api.GetCheckInDefaults200JSONResponse{
		Department:    lo.EmptyableToPtr(defaults.Department),
		InsideVisitID: lo.EmptyableToPtr(defaults.InsideVisitID),
	}
	if defaults.Host != nil {
		response.Host = new(toPersonJSON(*defaults.Host))
	}
	return response, err
}

func toVisitorJSON(visitor visit.Visitor) api.Visitor {
	return api.Visitor{
		ID:               visitor.ID,
		Name:             visitor.Name,
		Phone:            visitor.Phone,
		PhoneNorm:        visitor.PhoneNorm,
		Email:            lo.EmptyableToPtr(visitor.Email),
		Company:          lo.EmptyableToPtr(visitor.Company),
		IDType:           api.IDType(visitor.IDType),
		IDNumberMasked:   visitor.IDNumberMasked,
		IDPhotoPath:      lo.EmptyableToPtr(visitor.IDPhotoPath),
		VisitCount:       visitor.VisitCount,
		LastVisitAt:      visitor.LastVisitAt,
		CreatedBy:        visitor.CreatedBy,
		AnonymizedAt:     visitor.AnonymizedAt,
		AnonymizedByName: lo.EmptyableToPtr(visitor.AnonymizedByName),
	}
}
