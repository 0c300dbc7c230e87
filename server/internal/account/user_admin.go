package account

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"foyer/server/internal/apperror"
	"foyer/server/internal/outbox"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/internal/search"
)

var errLastHRUser = apperror.New(apperror.LastHRUser, "the change would leave no active HR user")

// UserInput describes a new user.
type UserInput struct {
	Email       string
	DisplayName string
	Role        Role
	Department  string
}

// UserPatch holds the fields to change; nil leaves a field as it is.
type UserPatch struct {
	DisplayName *string
	Role        *Role
	Department  *string
	Active      *bool
}

// GetUser returns a user, active or not.
func (s *Service) GetUser(ctx context.Context, id string) (User, error) {
	return s.Users.GetUser(ctx, id)
}

// ListUsers returns the users that match text, by name. includeInactive applies to HR callers only.
func (s *Service) ListUsers(ctx context.Context, text string, includeInactive bool, request paging.Request) (paging.Page[User], error) {
	query := UserQuery{
		Terms:           search.ParseQuery(text),
		IncludeInactive: includeInactive && GetCaller(ctx).User.Role == RoleHR,
	}
	return paging.LoadPage(request,
		func(user User) paging.Position[string] {
			return paging.Position[string]{Key: user.SearchText, ID: user.ID}
		},
		func(window paging.Window[string]) ([]User, error) {
			if window.After != nil && strings.ContainsRune(window.After.Key, 0) {
				return nil, paging.ErrInvalidCursor
			}
			return s.Users.ListUsers(ctx, query, window)
		},
	)
}

// CreateUser adds a user with a permanent password.
func (s *Service) CreateUser(ctx context.Context, input UserInput, password string) (User, error) {
	user := s.buildUser(input)
	credential, err := s.buildCredential(user.ID, password, nil)
	if err != nil {
		return User{}, err
	}
	return user, s.insertUser(ctx, user, credential)
}

// InviteUser adds a user with a temporary password and queues their welcome email.
func (s *Service) InviteUser(ctx context.Context, input UserInput, origin record.Origin) (User, TemporaryPassword, error) {
	user := s.buildUser(input)
	user.CreatedBy, user.IdempotencyKey = &origin.CreatedBy, origin.IdempotencyKey
	temporary := s.generateTemporaryPassword()
	credential, err := s.buildCredential(user.ID, temporary.Password, &temporary.ExpiresAt)
	if err != nil {
		return User{}, TemporaryPassword{}, err
	}
	welcome := outbox.NewMessage(outbox.Welcome, user.CreatedAt, user.ID)
	stored, err := record.CreateOnce(origin,
		func() (User, error) { return user, s.insertUser(ctx, user, credential, welcome) },
		func() (User, error) { return s.Users.GetUserByOrigin(ctx, origin) },
	)
	if err == nil && stored.ID != user.ID {
		// The first response was lost, and only a hash of its password remains.
		return s.IssueTemporaryPassword(ctx, stored.ID)
	}
	return stored, temporary, err
}

// UpdateUser applies patch, unless that would leave the office without an active HR user.
func (s *Service) UpdateUser(ctx context.Context, id string, patch UserPatch) (User, error) {
	user, err := s.Users.GetUser(ctx, id)
	if err != nil {
		return User{}, err
	}
	err = s.Users.ChangeUsers(ctx, []string{user.Email}, func(existing []User, activeHRCount int) (UserChanges, error) {
		previous := existing[0]
		user = patch.applyTo(previous)
		if previous.IsActiveHR() && !user.IsActiveHR() && activeHRCount == 1 {
			return UserChanges{}, errLastHRUser
		}
		return UserChanges{Updated: []User{user}}, nil
	})
	return user, err
}

func (p UserPatch) applyTo(user User) User {
	user.DisplayName = lo.FromPtrOr(p.DisplayName, user.DisplayName)
	user.Role = lo.FromPtrOr(p.Role, user.Role)
	user.Department = lo.FromPtrOr(p.Department, user.Department)
	user.Active = lo.FromPtrOr(p.Active, user.Active)
	user.UpdateSearchText()
	return user
}

func (s *Service) buildUser(input UserInput) User {
	user := User{
		ID:          record.NewID(),
		Email:       NormalizeEmail(input.Email),
		DisplayName: input.DisplayName,
		Role:        input.Role,
		Department:  input.Department,
		Active:      true,
		CreatedAt:   s.Clock.Now(),
	}
	user.UpdateSearchText()
	return user
}

func (s *Service) insertUser(ctx context.Context, user User, credential Credential, messages ...outbox.Message) error {
	return s.Users.ChangeUsers(ctx, []string{user.Email}, func(existing []User, _ int) (UserChanges, error) {
		if len(existing) > 0 {
			return UserChanges{}, apperror.NewField("email", apperror.Duplicate, "email already belongs to user %s", existing[0].ID)
		}
		return UserChanges{Created: []User{user}, Credentials: []Credential{credential}, Messages: messages}, nil
	})
}
