// Package migrations embeds the SQL that runs after GORM's AutoMigrate: roles, grants, constraints,
// special indexes and data changes.
package migrations

import "embed"

// Files holds the numbered goose migrations.
//
//go:embed *.sql
var Files embed.FS
