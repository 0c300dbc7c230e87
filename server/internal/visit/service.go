// Package visit implements the visitor log: visitors, visits, purposes and their uploads.
package visit

import (
	"foyer/server/internal/account"
	"foyer/server/internal/officetime"
)

// Service applies the visitor log's rules.
type Service struct {
	Visitors VisitorRepository
	Visits   Repository
	Settings SettingsRepository
	Uploads  UploadRepository
	Files    FileStore
	Users    account.UserRepository
	Clock    officetime.Clock
}
