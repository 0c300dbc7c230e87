package postgres

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"foyer/server/internal/apperror"
)

var (
	errNotFound    = apperror.New(apperror.NotFound, "record does not exist")
	errUnavailable = apperror.New(apperror.Unavailable, "database is unavailable")

	connectionErrors = []error{driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.EOF, io.ErrUnexpectedEOF}
)

func translateError(err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return errNotFound
	case isOutage(err):
		return fmt.Errorf("%w: %w", errUnavailable, err)
	default:
		return err
	}
}

func isOutage(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	code := getServerError(err).Code
	return isConnectError || isNetworkError ||
		pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) || pgerrcode.IsInsufficientResources(code) ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

func isRetryable(err error) bool {
	code := getServerError(err).Code
	return code == pgerrcode.SerializationFailure || code == pgerrcode.DeadlockDetected
}

// replaceViolation returns replacement if err is a violation of the named constraint, and err otherwise.
func replaceViolation(err error, constraint string, replacement error) error {
	if getServerError(err).ConstraintName == constraint {
		return replacement
	}
	return err
}

// getServerError returns the PostgreSQL error in err, or a zero one.
func getServerError(err error) pgconn.PgError {
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return *serverErr
	}
	return pgconn.PgError{}
}
