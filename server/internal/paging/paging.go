// Package paging implements keyset pagination.
package paging

import (
	"encoding/base64"
	"encoding/json"

	"github.com/google/uuid"

	"foyer/server/internal/apperror"
)

// DefaultLimit is the page size of a request that names none.
const DefaultLimit = 25

// ErrInvalidCursor reports a cursor that LoadPage did not return for the requested list.
var ErrInvalidCursor = apperror.NewField("cursor", apperror.Invalid, "cursor is not a nextCursor of this list")

// Request selects a page. An empty Cursor selects the first one.
type Request struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is empty on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor string
}

// Position is the sort key and ID of the last item of the previous page.
type Position[Key any] struct {
	Key Key
	ID  string
}

// Window asks a repository for up to Limit items after a position, or from the start if After is nil.
type Window[Key any] struct {
	After *Position[Key]
	Limit int
}

// LoadPage decodes the request's cursor, calls listItems and encodes the next cursor.
func LoadPage[Item, Key any](
	request Request,
	getPosition func(Item) Position[Key],
	listItems func(Window[Key]) ([]Item, error),
) (Page[Item], error) {
	// One extra item shows whether another page exists.
	window := Window[Key]{Limit: request.Limit + 1}
	if request.Cursor != "" {
		position, err := decodeCursor[Key](request.Cursor)
		if err != nil {
			return Page[Item]{}, err
		}
		window.After = &position
	}
	items, err := listItems(window)
	if err != nil || len(items) <= request.Limit {
		return Page[Item]{Items: items}, err
	}
	items = items[:request.Limit]
	encoded, err := json.Marshal(getPosition(items[len(items)-1]))
	return Page[Item]{Items: items, NextCursor: base64.RawURLEncoding.EncodeToString(encoded)}, err
}

func decodeCursor[Key any](cursor string) (Position[Key], error) {
	var position Position[Key]
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return position, ErrInvalidCursor
	}
	// Parse also accepts forms that PostgreSQL rejects, such as a URN.
	if id, err := uuid.Parse(position.ID); err != nil || id.String() != position.ID {
		return position, ErrInvalidCursor
	}
	return position, nil
}
