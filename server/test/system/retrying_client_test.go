package system_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"sync/atomic"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/server/api"
	"foyer/server/internal/record"
	"foyer/server/test/harness"
)

// retryingClient repeats a request with the same Idempotency-Key after a network error or a 503, as
// a user's Retry does. It is safe for concurrent use.
type retryingClient struct {
	current atomic.Pointer[harness.Client]
}

func newRetryingClient(client harness.Client) *retryingClient {
	var retrying retryingClient
	retrying.current.Store(&client)
	return &retrying
}

// setBaseURL directs later attempts to a restarted server.
func (c *retryingClient) setBaseURL(baseURL string) {
	client := c.getClient()
	client.BaseURL = baseURL
	c.current.Store(&client)
}

func (c *retryingClient) getClient() harness.Client {
	return *c.current.Load()
}

func (c *retryingClient) sendJSON(method, path string, body, result any) {
	c.sendRequest(method, path, "application/json", lo.Must(json.Marshal(body)), result)
}

func (c *retryingClient) uploadImage() string {
	var upload api.UploadedFile
	body, contentType := harness.EncodeFileForm(harness.GetSignaturePNG())
	c.sendRequest(http.MethodPost, "/files", contentType, body, &upload)
	return upload.Path
}

// sendRequest decodes the final response into result, and fails the test unless it is a success.
func (c *retryingClient) sendRequest(method, path, contentType string, body []byte, result any) {
	t := c.getClient().T
	idempotencyKey := record.NewID()
	assert.Eventually(t, func() bool {
		client := c.getClient().WithHeader("Content-Type", contentType).WithHeader("Idempotency-Key", idempotencyKey)
		response, err := client.TryRequest(method, path, bytes.NewReader(body))
		if err != nil || response.Status == http.StatusServiceUnavailable {
			return t.Failed()
		}
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s %s: %s", method, path, response.Body)
		assert.NoError(t, json.Unmarshal(response.Body, result))
		return true
	}, waitTimeout, pollInterval, "%s %s was not acknowledged", method, path)
}
