package memory

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/events"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

func (s *store) GetUser(_ context.Context, id string) (account.User, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.users.getRow(id)
}

func (s *store) GetUserByOrigin(_ context.Context, origin record.Origin) (account.User, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.users.getRowByOrigin(origin)
}

func (s *store) ListUsersByID(_ context.Context, ids []string) ([]account.User, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return lo.Values(lo.PickByKeys(s.users.rows, ids)), nil
}

func (s *store) ListUsers(_ context.Context, query account.UserQuery, window paging.Window[string]) ([]account.User, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	users := s.users.filterRows(func(user account.User) bool {
		return (user.Active || query.IncludeInactive) && containsTerms(user.SearchText, query.Terms)
	})
	return selectWindow(users, window, getUserPosition, compareUserPositions), nil
}

func (s *store) ChangeUsers(_ context.Context, emails []string, planChanges func([]account.User, int) (account.UserChanges, error)) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	existing := s.users.filterRows(func(user account.User) bool { return slices.Contains(emails, user.Email) })
	changes, err := planChanges(existing, s.users.countRows(account.User.IsActiveHR))
	changedUsers := slices.Concat(changes.Created, changes.Updated)
	if err != nil || len(changedUsers) == 0 {
		return err
	}
	for _, user := range changes.Created {
		s.users.setRowWithOrigin(user.ID, user, record.Origin{CreatedBy: lo.FromPtr(user.CreatedBy), IdempotencyKey: user.IdempotencyKey})
	}
	for _, user := range changes.Updated {
		s.users.setRow(user.ID, user)
	}
	for _, credential := range changes.Credentials {
		s.credentials.setRow(credential.UserID, credential)
	}
	s.sessions.deleteRows(func(session account.Session) bool { return !s.users.rows[session.UserID].Active })
	s.publishEvent(events.Users, lo.Map(changedUsers, func(user account.User, _ int) string { return user.ID })...)
	return nil
}

func getUserPosition(user account.User) paging.Position[string] {
	return paging.Position[string]{Key: user.SearchText, ID: user.ID}
}

func compareUserPositions(a, b paging.Position[string]) int {
	return cmp.Or(cmp.Compare(a.Key, b.Key), cmp.Compare(a.ID, b.ID))
}
