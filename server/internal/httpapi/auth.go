package httpapi

import (
	"context"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
)

func (s *Server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	token, caller, err := s.Accounts.SignIn(ctx, request.Body.Email, request.Body.Password, getClientAddress(ctx))
	return api.Login200JSONResponse{Session: s.toSessionJSON(caller), Token: token}, err
}

func (s *Server) Logout(ctx context.Context, _ api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, s.Accounts.SignOut(ctx)
}

func (s *Server) GetSession(ctx context.Context, _ api.GetSessionRequestObject) (api.GetSessionResponseObject, error) {
	return api.GetSession200JSONResponse(s.toSessionJSON(account.GetCaller(ctx))), nil
}

func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.Accounts.ChangePassword(ctx, request.Body.CurrentPassword, request.Body.NewPassword)
}

func (s *Server) GetAuthOptions(context.Context, api.GetAuthOptionsRequestObject) (api.GetAuthOptionsResponseObject, error) {
	return api.GetAuthOptions200JSONResponse{PasswordCodeEnabled: s.IsMailEnabled}, nil
}

func (s *Server) RequestPasswordCode(ctx context.Context, request api.RequestPasswordCodeRequestObject) (api.RequestPasswordCodeResponseObject, error) {
	if !s.IsMailEnabled {
		return nil, apperror.New(apperror.NotImplemented, "the server has no mail settings")
	}
	return api.RequestPasswordCode202Response{}, s.Accounts.RequestPasswordCode(ctx, request.Body.Email)
}

func (s *Server) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	return api.ResetPassword204Response{}, s.Accounts.ResetPassword(ctx, request.Body.Email, request.Body.Code, request.Body.NewPassword)
}

func (s *Server) toSessionJSON(caller account.Caller) api.Session {
	return api.Session{ServerClock: s.getServerClock(), User: toUserJSON(caller.User), MustChangePassword: caller.MustChangePassword}
}
