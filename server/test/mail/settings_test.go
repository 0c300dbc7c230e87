package mail_test

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/config"
	"foyer/server/internal/jobs"
	"foyer/server/internal/mail"
	"foyer/server/test/harness"
)

func isPasswordCodeEnabled(server *harness.Server) bool {
	return harness.DecodeBody[api.AuthOptions](server.NewClient().Get("/auth/options"), http.StatusOK).PasswordCodeEnabled
}

func TestAuthOptions_OfferPasswordCodeWithMailOn(t *testing.T) {
	assert.True(t, isPasswordCodeEnabled(startOffice(t).Server))
}

func TestAuthOptions_OfferNoPasswordCodeWithMailOff(t *testing.T) {
	assert.False(t, isPasswordCodeEnabled(harness.StartServer(t, harness.Options{})))
}

func TestSettings_AllOrNoneAreAccepted(t *testing.T) {
	assert.NoError(t, config.Mail{}.CheckComplete())
	assert.NoError(t, config.Mail{RedisURL: "redis://redis.example", SMTPURL: "smtp://smtp.example", From: "foyer@foyer.example"}.CheckComplete())
}

func TestSettings_PartialSetNamesMissingSettings(t *testing.T) {
	assert.ErrorContains(t, config.Mail{SMTPURL: "smtp://smtp.example"}.CheckComplete(), "set MAIL_FROM and REDIS_URL,")
}

func TestSettings_InvalidSMTPURLIsNamedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"smtp.example:587", "https://foyer:secret@smtp.example", "smtp://foyer:secret@", "smtp://foyer:secret@smtp.example:port"} {
		_, err := mail.NewSender(smtpURL, "foyer@foyer.example")

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestSettings_InvalidRedisURLIsNamedWithoutItsPassword(t *testing.T) {
	_, err := jobs.NewRedisQueue("redis://:secret@redis.example:port", slog.Default())

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestSettings_InvalidMailFromIsNamed(t *testing.T) {
	_, err := mail.NewSender("smtp://smtp.example", "Foyer")

	assert.ErrorContains(t, err, "MAIL_FROM")
}
