package httpapi

import (
	"context"

	"github.com/samber/lo"

	"foyer/server/internal/account"
	"foyer/server/internal/paging"
	"foyer/server/internal/record"
)

// convertItems never returns nil, so an empty list is encoded as [].
func convertItems[From, To any](items []From, convertItem func(From) To) []To {
	return lo.Map(items, func(item From, _ int) To { return convertItem(item) })
}

func toPageRequest(cursor *string, limit *int) paging.Request {
	return paging.Request{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtrOr(limit, paging.DefaultLimit)}
}

func toOrigin(ctx context.Context, idempotencyKey *string) record.Origin {
	return record.Origin{CreatedBy: account.GetCaller(ctx).User.ID, IdempotencyKey: idempotencyKey}
}
