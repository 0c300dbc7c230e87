// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"net"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Database is the setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of `foyer serve`.
type Server struct {
	Database
	JWTSecret          string   `env:"JWT_SECRET,notEmpty"`
	OfficeTimeZone     string   `env:"OFFICE_TIME_ZONE,notEmpty"`
	ListenAddress      string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	UploadDirectory    string   `env:"UPLOAD_DIRECTORY" envDefault:"uploads"`
	TrustedProxyRanges []string `env:"TRUSTED_PROXIES"`
	Mail               Mail

	// Location and TrustedProxies are the parsed OfficeTimeZone and TrustedProxyRanges.
	Location       *time.Location `env:"-"`
	TrustedProxies []*net.IPNet   `env:"-"`
}

// LoadDatabase reads Database. Its error names the setting.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads and validates Server. Its error names the setting.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(settings.JWTSecret) < minSecretBytes {
		return Server{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(settings.JWTSecret), minSecretBytes)
	}
	settings.Location, err = time.LoadLocation(settings.OfficeTimeZone)
	// Go accepts "Local", but the app cannot resolve it.
	if err != nil || settings.OfficeTimeZone == "Local" {
		return Server{}, fmt.Errorf("OFFICE_TIME_ZONE %q is not an IANA time zone such as Europe/Berlin", settings.OfficeTimeZone)
	}
	for _, text := range settings.TrustedProxyRanges {
		_, proxyRange, err := net.ParseCIDR(strings.TrimSpace(text))
		if err != nil {
			return Server{}, fmt.Errorf("TRUSTED_PROXIES entry %q is not a CIDR range such as 127.0.0.1/32", text)
		}
		settings.TrustedProxies = append(settings.TrustedProxies, proxyRange)
	}
	return settings, nil
}
