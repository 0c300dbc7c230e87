package account

import "context"

// Caller is the authenticated origin of a request.
type Caller struct {
	User               User
	SessionID          string
	MustChangePassword bool
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// WithSystemCaller returns a context for a job or a command.
func WithSystemCaller(ctx context.Context) context.Context {
	return WithCaller(ctx, Caller{User: User{Role: RoleSystem}})
}

// GetCaller returns the context's caller, or a zero Caller, which has no role.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}
