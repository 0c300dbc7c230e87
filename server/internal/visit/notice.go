package visit

import (
	"context"

	"foyer/server/internal/account"
	"foyer/server/internal/record"
)

// GetNotice returns the current notice. Its Text is empty if none is set.
func (s *Service) GetNotice(ctx context.Context) (Notice, error) {
	return s.Settings.GetLatestNotice(ctx)
}

// SetNotice stores a new version if text differs from the current one. Earlier visits keep theirs.
func (s *Service) SetNotice(ctx context.Context, text string) (Notice, error) {
	current, err := s.Settings.GetLatestNotice(ctx)
	if err != nil || current.Text == text {
		return current, err
	}
	notice := Notice{ID: record.NewID(), Text: text, CreatedBy: account.GetCaller(ctx).User.ID, CreatedAt: s.Clock.Now()}
	return notice, s.Settings.CreateNotice(ctx, notice)
}
