package contract_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strconv"

	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/test/harness"
)

// jsonObject is a request body that has only the listed fields.
type jsonObject = map[string]any

// getBody requires GET path to succeed.
func getBody[Body any](client harness.Client, path string) Body {
	client.T.Helper()
	return harness.DecodeBody[Body](client.Get(path), http.StatusOK)
}

// patchRecord requires PATCH path to succeed.
func patchRecord[Body any](client harness.Client, path string, patch jsonObject) Body {
	client.T.Helper()
	return harness.DecodeBody[Body](client.Patch(path, patch), http.StatusOK)
}

// postAction requires POST path, without a body, to succeed.
func postAction[Body any](client harness.Client, path string) Body {
	client.T.Helper()
	return harness.DecodeBody[Body](client.Post(path, nil), http.StatusOK)
}

// overrideFields returns the JSON fields of request, replaced or extended by overrides.
func overrideFields(request any, overrides jsonObject) jsonObject {
	var fields jsonObject
	lo.Must0(json.Unmarshal(lo.Must(json.Marshal(request)), &fields))
	return lo.Assign(fields, overrides)
}

// formatOutcome returns a text such as "201", "409 slot_taken" or "400 title required".
func formatOutcome(response harness.Response) string {
	outcome := strconv.Itoa(response.Status)
	if response.Status < http.StatusBadRequest {
		return outcome
	}
	problem := harness.DecodeBody[api.Problem](response, response.Status)
	if len(problem.Errors) == 0 {
		return outcome + " " + string(problem.Code)
	}
	for _, fieldError := range problem.Errors {
		outcome += " " + fieldError.Field + " " + string(fieldError.Code)
	}
	return outcome
}

// listValues returns one field of every item of the list at path, following its cursors to the end.
func listValues(client harness.Client, path, field string) (values []string) {
	client.T.Helper()
	pageURL := lo.Must(url.Parse(path))
	query := pageURL.Query()
	for {
		page := getBody[struct {
			Items      []jsonObject
			NextCursor *string
		}](client, pageURL.String())
		for _, item := range page.Items {
			values = append(values, fmt.Sprint(item[field]))
		}
		if page.NextCursor == nil {
			return values
		}
		query.Set("cursor", *page.NextCursor)
		pageURL.RawQuery = query.Encode()
	}
}
