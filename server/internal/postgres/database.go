// Package postgres implements the repositories with GORM on PostgreSQL.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"math/rand/v2"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"golang.org/x/sync/semaphore"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/coalesce"
)

const (
	poolSize = 8
	// querySlotCount is the number of a pool's connections that run queries outside transactions.
	querySlotCount         = 4
	sharedReadSlotCount    = 2
	connectTimeout         = 5 * time.Second
	idleTimeout            = time.Minute
	maxTransactionAttempts = 20
	retryDelayStep         = 2 * time.Millisecond
)

// databaseRoles maps a caller's role to the role of its pool. The owner's pool sets none.
var databaseRoles = map[account.Role]string{
	account.RoleSystem:   "",
	account.RoleHR:       "foyer_hr",
	account.RoleEmployee: "foyer_employee",
}

// rolePool holds the connections of one database role.
type rolePool struct {
	db *gorm.DB
	// querySlots serves waiting queries in order of arrival. database/sql picks one at random, which
	// makes some requests wait several times as long as others.
	querySlots *semaphore.Weighted
}

// Database holds one connection pool per role. The role of the context's caller selects the pool,
// so PostgreSQL's grants apply to every query.
type Database struct {
	ownerConfig *pgx.ConnConfig
	pools       map[account.Role]rolePool
	sharedReads *coalesce.Group
	// userDirectory is nil until getUserDirectory has loaded it.
	userDirectory atomic.Pointer[userDirectory]
}

// Open connects as the owner. The other pools connect on first use, after Migrate has created their roles.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	// Compiling a report query takes longer than running it.
	config.RuntimeParams["jit"] = "off"

	database := &Database{ownerConfig: config, pools: map[account.Role]rolePool{}, sharedReads: coalesce.NewGroup(sharedReadSlotCount)}
	for role, databaseRole := range databaseRoles {
		db, err := openPool(config.Copy(), databaseRole)
		if err != nil {
			return nil, err
		}
		database.pools[role] = rolePool{db: db, querySlots: semaphore.NewWeighted(querySlotCount)}
	}
	if err := database.pools[account.RoleSystem].db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(fmt.Errorf("cannot connect to the database at DATABASE_URL: %w", err), database.Close())
	}
	return database, nil
}

// Close closes every pool.
func (d *Database) Close() error {
	var errs []error
	for _, pool := range d.pools {
		connections, err := pool.db.DB()
		if err == nil {
			err = connections.Close()
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}

func openPool(config *pgx.ConnConfig, databaseRole string) (*gorm.DB, error) {
	if databaseRole != "" {
		config.RuntimeParams["role"] = databaseRole
	}
	connections := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimestampsAsUTC))
	connections.SetMaxOpenConns(poolSize)
	connections.SetMaxIdleConns(poolSize)
	connections.SetConnMaxIdleTime(idleTimeout)
	return gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: connections}), &gorm.Config{
		// GORM's logger prints parameter values, which are personal data.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
}

func scanTimestampsAsUTC(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
	return nil
}

func (d *Database) getCallerPool(ctx context.Context) (rolePool, error) {
	role := account.GetCaller(ctx).User.Role
	pool, ok := d.pools[role]
	if !ok {
		return rolePool{}, fmt.Errorf("no database pool for caller role %q", role)
	}
	return pool, nil
}

// runQuery calls query with the caller's pool and translates its error.
func (d *Database) runQuery(ctx context.Context, query func(db *gorm.DB) error) error {
	pool, err := d.getCallerPool(ctx)
	if err != nil {
		return err
	}
	if err := pool.querySlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer pool.querySlots.Release(1)
	return translateError(query(pool.db.WithContext(ctx)))
}

// runTransaction calls write in a READ COMMITTED transaction.
func (d *Database) runTransaction(ctx context.Context, write func(tx *gorm.DB) error) error {
	return d.runTransactionAt(ctx, sql.LevelReadCommitted, write)
}

// runTransactionAt calls write in a transaction, and repeats it after a serialization failure or a deadlock.
func (d *Database) runTransactionAt(ctx context.Context, isolation sql.IsolationLevel, write func(tx *gorm.DB) error) error {
	pool, err := d.getCallerPool(ctx)
	if err != nil {
		return err
	}
	for attempt := 1; attempt <= maxTransactionAttempts; attempt++ {
		if err := pool.db.WithContext(ctx).Transaction(write, &sql.TxOptions{Isolation: isolation}); !isRetryable(err) {
			return translateError(err)
		}
		time.Sleep(rand.N(time.Duration(attempt) * retryDelayStep))
	}
	return apperror.New(apperror.Unavailable, "transaction conflicted %d times", maxTransactionAttempts)
}
