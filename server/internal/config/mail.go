package config

import (
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"
)

// Mail holds the settings that turn mail on.
type Mail struct {
	RedisURL string `env:"REDIS_URL"`
	SMTPURL  string `env:"SMTP_URL"`
	From     string `env:"MAIL_FROM"`
}

// CheckComplete returns an error that names the missing settings, unless all or none are set.
func (m Mail) CheckComplete() error {
	valuesByName := map[string]string{"REDIS_URL": m.RedisURL, "SMTP_URL": m.SMTPURL, "MAIL_FROM": m.From}
	missingNames := lo.Keys(lo.PickByValues(valuesByName, []string{""}))
	if len(missingNames) == 0 || len(missingNames) == len(valuesByName) {
		return nil
	}
	slices.Sort(missingNames)
	return fmt.Errorf("mail settings are incomplete: set %s, or unset every mail setting to run without mail", strings.Join(missingNames, " and "))
}
