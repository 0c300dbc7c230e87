package postgres

import (
	"context"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foyer/server/internal/account"
	"foyer/server/internal/coalesce"
	"foyer/server/internal/record"
)

// insertBatchSize keeps an INSERT below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

var (
	// lockForUpdate does not block the foreign key checks of other transactions.
	lockForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	lockForShare  = clause.Locking{Strength: clause.LockingStrengthShare}

	likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// getRow returns the row of Row's table that matches condition.
func getRow[Row any](ctx context.Context, database *Database, condition string, args ...any) (Row, error) {
	var row Row
	err := database.runQuery(ctx, func(db *gorm.DB) error { return db.Where(condition, args...).Take(&row).Error })
	return row, err
}

func getRowByOrigin[Row any](ctx context.Context, database *Database, origin record.Origin) (Row, error) {
	return getRow[Row](ctx, database, "created_by = ? AND idempotency_key = ?", origin.CreatedBy, origin.IdempotencyKey)
}

// listRows returns the rows of the query that buildQuery returns.
func listRows[Row any](ctx context.Context, database *Database, buildQuery func(db *gorm.DB) *gorm.DB) ([]Row, error) {
	var rows []Row
	err := database.runQuery(ctx, func(db *gorm.DB) error { return buildQuery(db).Find(&rows).Error })
	return rows, err
}

// listSharedRows is listRows for a query that many clients repeat at once after an event. Callers with
// the same role and key may share the rows, so key must identify the query and its values.
func listSharedRows[Row any](ctx context.Context, database *Database, key string, buildQuery func(db *gorm.DB) *gorm.DB) ([]Row, error) {
	roleKey := string(account.GetCaller(ctx).User.Role) + " " + key
	rows, err := coalesce.RunRead(ctx, database.sharedReads, roleKey, func(ctx context.Context) ([]Row, error) {
		return listRows[Row](ctx, database, buildQuery)
	})
	return slices.Clone(rows), err
}

// useCustomPlan is a scope that sends an unnamed statement, which PostgreSQL plans for its values.
// The cached plan of a prepared statement ignores how selective a search term or a filter is.
func useCustomPlan(db *gorm.DB) *gorm.DB {
	db.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	return db
}

// lockRow returns the row with that ID, locked until the transaction ends.
func lockRow[Row any](tx *gorm.DB, lock clause.Locking, id string) (Row, error) {
	var row Row
	err := tx.Clauses(lock).Where("id = ?", id).Take(&row).Error
	return row, err
}

// insertRows inserts any number of rows, including none.
func insertRows[Row any](tx *gorm.DB, rows ...Row) error {
	for batch := range slices.Chunk(rows, insertBatchSize) {
		if err := tx.Create(&batch).Error; err != nil {
			return err
		}
	}
	return nil
}

// filterByTerms selects the rows whose search_text contains every term literally.
func filterByTerms(db *gorm.DB, terms []string) *gorm.DB {
	for _, term := range terms {
		db = db.Where("search_text LIKE ?", "%"+likeEscaper.Replace(term)+"%")
	}
	return db.Scopes(useCustomPlan)
}

// acquireLock takes an advisory lock that lasts until the transaction ends.
func acquireLock(tx *gorm.DB, name string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error
}

// requireAffectedRow returns noRowErr if the statement succeeded without affecting a row.
func requireAffectedRow(result *gorm.DB, noRowErr error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return noRowErr
	}
	return result.Error
}
