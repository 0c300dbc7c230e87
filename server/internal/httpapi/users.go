package httpapi

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/account"
)

func (s *Server) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	params := request.Params
	page, err := s.Accounts.ListUsers(ctx, lo.FromPtr(params.Q), lo.FromPtr(params.IncludeInactive), toPageRequest(params.Cursor, params.Limit))
	return api.ListUsers200JSONResponse{Items: convertItems(page.Items, toUserJSON), NextCursor: lo.EmptyableToPtr(page.NextCursor)}, err
}

func (s *Server) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := s.Accounts.GetUser(ctx, request.ID.String())
	return api.GetUser200JSONResponse(toUserJSON(user)), err
}

func (s *Server) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	body := request.Body
	input := account.UserInput{Email: body.Email, DisplayName: body.DisplayName, Role: account.Role(body.Role), Department: body.Department}
	user, temporary, err := s.Accounts.InviteUser(ctx, input, toOrigin(ctx, request.Params.IdempotencyKey))
	return api.CreateUser201JSONResponse(toUserWithPasswordJSON(user, temporary)), err
}

func (s *Server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	body := request.Body
	patch := account.UserPatch{DisplayName: body.DisplayName, Role: (*account.Role)(body.Role), Department: body.Department, Active: body.Active}
	user, err := s.Accounts.UpdateUser(ctx, request.ID.String(), patch)
	return api.UpdateUser200JSONResponse(toUserJSON(user)), err
}

func (s *Server) ResetUserPassword(ctx context.Context, request api.ResetUserPasswordRequestObject) (api.ResetUserPasswordResponseObject, error) {
	user, temporary, err := s.Accounts.IssueTemporaryPassword(ctx, request.ID.String())
	return api.ResetUserPassword200JSONResponse(toUserWithPasswordJSON(user, temporary)), err
}

func toUserJSON(user account.User) api.User {
	return api.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        api.Role(user.Role),
		Department:  user.Department,
		Active:      user.Active,
		CreatedAt:   user.CreatedAt,
	}
}

func toUserWithPasswordJSON(user account.User, temporary account.TemporaryPassword) api.UserWithTemporaryPassword {
	return api.UserWithTemporaryPassword{
		User:                       toUserJSON(user),
		TemporaryPassword:          temporary.Password,
		TemporaryPasswordExpiresAt: temporary.ExpiresAt,
	}
}

func toPersonJSON(user account.User) api.Person {
	return api.Person{ID: user.ID, DisplayName: user.DisplayName, Department: user.Department, Active: user.Active}
}
