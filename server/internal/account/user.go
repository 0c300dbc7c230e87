// Package account implements users, passwords and sessions.
package account

import (
	"strings"
	"time"

	"foyer/server/internal/search"
)

// Role determines the routes that a caller may use and the database role that serves them.
type Role string

// Roles. No user has RoleSystem: it is the role of jobs and commands.
const (
	RoleHR       Role = "hr"
	RoleEmployee Role = "employee"
	RoleSystem   Role = "system"
)

// User is a member of the office.
type User struct {
	ID          string    `gorm:"type:uuid;primaryKey"`
	Email       string    `gorm:"not null"`
	DisplayName string    `gorm:"not null"`
	Role        Role      `gorm:"not null"`
	Department  string    `gorm:"not null"`
	Active      bool      `gorm:"not null"`
	SearchText  string    `gorm:"not null"`
	CreatedAt   time.Time `gorm:"not null"`
	// CreatedBy is nil for a user that a command or an import created.
	CreatedBy      *string `gorm:"type:uuid"`
	IdempotencyKey *string
}

// UpdateSearchText derives SearchText. It starts with the name, so it is also the sort key of user lists.
func (u *User) UpdateSearchText() {
	u.SearchText = search.BuildText(u.DisplayName, u.Department, u.Email)
}

// IsActiveHR reports whether u can administer the office.
func (u User) IsActiveHR() bool {
	return u.Active && u.Role == RoleHR
}

// NormalizeEmail returns the form in which account emails are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
