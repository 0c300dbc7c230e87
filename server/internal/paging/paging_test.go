package paging_test

import (
	"encoding/base64"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"foyer/server/internal/paging"
	"foyer/server/internal/record"
	"foyer/server/test/property"
)

func getPosition(item int) paging.Position[int] {
	return paging.Position[int]{Key: item, ID: record.NewID()}
}

// loadNumberPage pages through the numbers from 0 to itemCount-1.
func loadNumberPage(itemCount int, request paging.Request) (paging.Page[int], error) {
	return paging.LoadPage(request, getPosition, func(window paging.Window[int]) ([]int, error) {
		startIndex := 0
		if window.After != nil {
			startIndex = window.After.Key + 1
		}
		return lo.Slice(lo.Range(itemCount), startIndex, startIndex+window.Limit), nil
	})
}

func TestLoadPage_CursorsYieldEveryItemOnceWithoutEmptyPage(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		itemCount := rapid.IntRange(1, 40).Draw(t, "itemCount")
		request := paging.Request{Limit: rapid.IntRange(1, 10).Draw(t, "limit")}

		for _, expected := range lo.Chunk(lo.Range(itemCount), request.Limit) {
			page, err := loadNumberPage(itemCount, request)
			require.NoError(t, err)
			require.Equal(t, expected, page.Items)
			request.Cursor = page.NextCursor
		}
		assert.Empty(t, request.Cursor)
	})
}

func TestLoadPage_RejectsInvalidCursor(t *testing.T) {
	for _, content := range []string{
		`not JSON`,
		`{"Key":1}`,
		`{"Key":"text","ID":"` + record.NewID() + `"}`,
		`{"Key":1,"ID":"urn:uuid:` + record.NewID() + `"}`,
	} {
		_, err := loadNumberPage(5, paging.Request{Cursor: base64.RawURLEncoding.EncodeToString([]byte(content)), Limit: 1})
		assert.ErrorIs(t, err, paging.ErrInvalidCursor, content)
	}
}

func TestLoadPage_ReturnsListError(t *testing.T) {
	_, err := paging.LoadPage(paging.Request{Limit: 1}, getPosition, func(paging.Window[int]) ([]int, error) { return nil, assert.AnError })

	assert.ErrorIs(t, err, assert.AnError)
}
