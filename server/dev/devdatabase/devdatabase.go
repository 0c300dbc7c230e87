// Package devdatabase creates and drops databases on the PostgreSQL server that a URL names.
package devdatabase

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const maintenanceDatabase = "postgres"

// Database is a database that may not exist yet.
type Database struct {
	address url.URL
}

// Parse returns the Database that databaseURL names.
func Parse(databaseURL string) (Database, error) {
	address, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") {
		return Database{}, errors.New("DATABASE_URL is not of the form postgres://user:password@host:5432/database")
	}
	return Database{address: *address}, nil
}

// GetURL returns the connection URL.
func (d Database) GetURL() string {
	return d.address.String()
}

// GetName returns the database's name.
func (d Database) GetName() string {
	return strings.TrimPrefix(d.address.Path, "/")
}

// DeriveTemporary returns a Database with a random name on the same server.
func (d Database) DeriveTemporary() Database {
	return d.WithName("foyer_test_" + strings.ToLower(rand.Text()[:12]))
}

// WithName returns the Database with that name on the same server.
func (d Database) WithName(name string) Database {
	d.address.Path = "/" + name
	return d
}

// Create creates the database and reports whether it was missing.
func (d Database) Create(ctx context.Context) (isNew bool, err error) {
	err = d.executeStatement(ctx, "CREATE DATABASE "+d.quoteName()+" TEMPLATE template0 ENCODING 'UTF8'")
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == pgerrcode.DuplicateDatabase {
		return false, nil
	}
	return err == nil, err
}

// CreateFrom creates the database as a copy of template, which must have no open connection.
func (d Database) CreateFrom(ctx context.Context, template Database) error {
	return d.executeStatement(ctx, "CREATE DATABASE "+d.quoteName()+" TEMPLATE "+template.quoteName())
}

// Drop closes the database's connections and drops it.
func (d Database) Drop(ctx context.Context) error {
	// WITH (FORCE) fails for a non-superuser while autovacuum is connected.
	if err := d.TerminateConnections(ctx); err != nil {
		return err
	}
	return d.executeStatement(ctx, "DROP DATABASE IF EXISTS "+d.quoteName())
}

// TerminateConnections ends the connections that the URL's user has to the database.
func (d Database) TerminateConnections(ctx context.Context) error {
	return d.executeStatement(ctx, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = session_user", d.GetName())
}

// SetAllowConnections makes PostgreSQL accept or refuse new connections to the database.
func (d Database) SetAllowConnections(ctx context.Context, isAllowed bool) error {
	return d.executeStatement(ctx, fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", d.quoteName(), isAllowed))
}

// ConnectMaintenance connects to the maintenance database of the same server.
func (d Database) ConnectMaintenance(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, d.WithName(maintenanceDatabase).GetURL())
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it, or set DATABASE_URL to its address: %w", err)
	}
	return connection, nil
}

func (d Database) quoteName() string {
	return pgx.Identifier{d.GetName()}.Sanitize()
}

func (d Database) executeStatement(ctx context.Context, statement string, args ...any) error {
	connection, err := d.ConnectMaintenance(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement, args...); err != nil {
		return fmt.Errorf("%s as the user of DATABASE_URL: %w", statement, err)
	}
	return nil
}
