package contract_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/server/api"
)

func TestLimits_TextLengthCountsTrimmedCharacters(t *testing.T) {
	for _, row := range []struct {
		path, field string
		limit       int
	}{
		{"/users", "displayName", 200},
		{"/rooms", "name", 200},
		{"/purposes", "label", 200},
		{"/visitors", "name", 200},
		{"/visitors", "company", 200},
		{"/visits", "department", 200},
		{"/visits", "purpose", 200},
		{"/visits", "notes", 5000},
		{"/bookings", "title", 200},
		{"/bookings", "agenda", 5000},
	} {
		t.Run(row.path[1:]+" "+row.field, func(t *testing.T) {
			office, room := startOfficeWithRoom(t)
			request, longestText := buildCreateRequests(office, room)[row.path], strings.Repeat("😀", row.limit)

			tooLong := office.HR.Post(row.path, overrideFields(request, jsonObject{row.field: longestText + "x"}))
			padded := office.HR.Post(row.path, overrideFields(request, jsonObject{row.field: " " + longestText + " "}))

			assert.Equal(t, &row.limit, tooLong.RequireFieldError(row.field, api.FieldErrorCodeTooLong).Limit)
			padded.RequireStatus(http.StatusCreated)
		})
	}
}

// buildPaddedJSON returns an empty object followed by spaces.
func buildPaddedJSON(byteCount int) io.Reader {
	return strings.NewReader("{}" + strings.Repeat(" ", byteCount-2))
}

// hideContentLength makes the HTTP client send body in chunks.
func hideContentLength(body io.Reader) io.Reader {
	return io.MultiReader(body)
}

func TestLimits_JSONBodyIsAtMost256KiB(t *testing.T) {
	office, room := startOfficeWithRoom(t)
	client := office.HR.WithHeader("Content-Type", "application/json")

	for byteCount, expected := range map[int]string{256 << 10: "200", 256<<10 + 1: "413 payload_too_large"} {
		for name, body := range map[string]io.Reader{"sized": buildPaddedJSON(byteCount), "chunked": hideContentLength(buildPaddedJSON(byteCount))} {
			assert.Equal(t, expected, formatOutcome(client.SendRequest(http.MethodPatch, "/rooms/"+room.ID, body)), name)
		}
	}
}

func TestLimits_ChunkedUploadIsBounded(t *testing.T) {
	client := startOffice(t).HR.WithHeader("Content-Type", "multipart/form-data; boundary=b")
	partHeader := "--b\r\nContent-Disposition: form-data; name=file; filename=upload\r\n\r\n"
	body := strings.NewReader(partHeader + strings.Repeat("x", 10<<20+32<<10) + "\r\n--b--\r\n")

	response := client.SendRequest(http.MethodPost, "/files", hideContentLength(body))

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge)
}
