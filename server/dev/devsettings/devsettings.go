// Package devsettings reads the development settings and test logins in the repository's dev directory.
package devsettings

import (
	"encoding/json"
	"os"
	"path/filepath"
	"runtime"

	"github.com/joho/godotenv"

	"foyer/server/internal/account"
)

// Login is a test account with its password.
type Login struct {
	account.UserInput
	Password string
}

// GetServerDirectory returns the directory of the Go module.
func GetServerDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(sourcePath, "..", "..", "..")
}

// LoadEnvironment sets the variables of dev/settings.env that the environment lacks.
func LoadEnvironment() error {
	return godotenv.Load(getDevPath("settings.env"))
}

// ReadLogins returns the entries of dev/accounts.json.
func ReadLogins() (map[string]Login, error) {
	content, err := os.ReadFile(getDevPath("accounts.json"))
	if err != nil {
		return nil, err
	}
	var logins map[string]Login
	err = json.Unmarshal(content, &logins)
	return logins, err
}

func getDevPath(fileName string) string {
	return filepath.Join(GetServerDirectory(), "..", "dev", fileName)
}
