package httpapi

import (
	"fmt"
	"slices"
	"strings"

	echojwt "github.com/labstack/echo-jwt/v4"
	"github.com/labstack/echo/v4"
	"go.yaml.in/yaml/v3"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
)

const sessionIDKey = "sessionID"

// accessLevel is the x-access value of an operation in the API contract.
type accessLevel string

const (
	accessPublic  accessLevel = "public"
	accessSession accessLevel = "session"
	accessUser    accessLevel = "user"
	accessHR      accessLevel = "hr"
)

// accessRules maps a method and an Echo route pattern, such as "GET /visits/:id", to its level.
type accessRules map[string]accessLevel

func parseAccessRules(contract []byte) (accessRules, error) {
	var document struct {
		Paths map[string]map[string]struct {
			Access accessLevel `yaml:"x-access"`
		}
	}
	if err := yaml.Unmarshal(contract, &document); err != nil {
		return nil, fmt.Errorf("parse API contract: %w", err)
	}
	toEchoPattern := strings.NewReplacer("{", ":", "}", "")
	rules := accessRules{}
	for path, operations := range document.Paths {
		for method, operation := range operations {
			rules[strings.ToUpper(method)+" "+toEchoPattern.Replace(path)] = operation.Access
		}
	}
	return rules, nil
}

func (r accessRules) checkCoverage(routes []*echo.Route) error {
	levels := []accessLevel{accessPublic, accessSession, accessUser, accessHR}
	for _, route := range routes {
		if level := r[route.Method+" "+route.Path]; !slices.Contains(levels, level) {
			return fmt.Errorf("route %s %s has x-access %q, expected one of %v", route.Method, route.Path, level, levels)
		}
	}
	return nil
}

// getLevel returns accessPublic for a request that matches no route, which Echo answers with 404 or 405.
func (r accessRules) getLevel(c echo.Context) accessLevel {
	if level, ok := r[c.Request().Method+" "+c.Path()]; ok {
		return level
	}
	return accessPublic
}

func (s *Server) parseToken(rules accessRules) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		Skipper:        func(c echo.Context) bool { return rules.getLevel(c) == accessPublic },
		ContextKey:     sessionIDKey,
		ParseTokenFunc: func(_ echo.Context, token string) (any, error) { return s.Accounts.ParseToken(token) },
		ErrorHandler: func(echo.Context, error) error {
			return apperror.New(apperror.Unauthenticated, "bearer token is missing, invalid or expired")
		},
	})
}

// authorizeCaller is separate from parseToken, which turns every error into 401, so that a database
// outage gives 503 and signs nobody out.
func (s *Server) authorizeCaller(rules accessRules) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			level := rules.getLevel(c)
			if level == accessPublic {
				return next(c)
			}
			ctx := c.Request().Context()
			sessionID, _ := c.Get(sessionIDKey).(string)
			caller, err := s.Accounts.LoadCaller(ctx, sessionID)
			if err != nil {
				return err
			}
			c.SetRequest(c.Request().WithContext(account.WithCaller(ctx, caller)))

			if level != accessSession && caller.MustChangePassword {
				return apperror.New(apperror.PasswordChangeRequired, "a temporary password allows only a password change and sign-out")
			}
			if level == accessHR && caller.User.Role != account.RoleHR {
				return apperror.New(apperror.Forbidden, "role %s cannot use this operation", caller.User.Role)
			}
			return next(c)
		}
	}
}
