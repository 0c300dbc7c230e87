package harness

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
)

// LoadContract returns the parsed OpenAPI file.
var LoadContract = sync.OnceValue(func() *openapi3.T { return lo.Must(openapi3.NewLoader().LoadFromData(api.Contract)) })

var loadContractRouter = sync.OnceValue(func() routers.Router { return lo.Must(gorillamux.NewRouter(LoadContract())) })

// Client calls the API and validates every response against the OpenAPI file.
type Client struct {
	T       testing.TB
	BaseURL string
	HTTP    *http.Client
	Header  http.Header
	// User is set once the client has signed in.
	User api.User
}

// Response is a completely read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// WithHeader returns a copy of the client that also sends the header.
func (c Client) WithHeader(name, value string) Client {
	header := http.Header{}
	maps.Copy(header, c.Header)
	header.Set(name, value)
	c.Header = header
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.T.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with body as JSON.
func (c Client) Post(path string, body any) Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends a PATCH request with body as JSON.
func (c Client) Patch(path string, body any) Response {
	c.T.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// PostFile sends content as the multipart field "file".
func (c Client) PostFile(path string, content []byte) Response {
	c.T.Helper()
	body, contentType := EncodeFileForm(content)
	return c.WithHeader("Content-Type", contentType).SendRequest(http.MethodPost, path, bytes.NewReader(body))
}

// EncodeFileForm returns a multipart form whose field "file" is content.
func EncodeFileForm(content []byte) (body []byte, contentType string) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	lo.Must(lo.Must(form.CreateFormFile("file", "upload")).Write(content))
	lo.Must0(form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c Client) SendJSON(method, path string, body any) Response {
	c.T.Helper()
	if body == nil {
		return c.SendRequest(method, path, nil)
	}
	return c.WithHeader("Content-Type", "application/json").SendRequest(method, path, bytes.NewReader(lo.Must(json.Marshal(body))))
}

// SendRequest sends a request with the client's headers.
func (c Client) SendRequest(method, path string, body io.Reader) Response {
	c.T.Helper()
	response, err := c.TryRequest(method, path, body)
	require.NoError(c.T, err)
	return response
}

// TryRequest is SendRequest for a test that expects network errors.
func (c Client) TryRequest(method, path string, body io.Reader) (Response, error) {
	c.T.Helper()
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.BaseURL+path, body)
	if err != nil {
		return Response{}, err
	}
	maps.Copy(request.Header, c.Header)
	httpResponse, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{}, err
	}

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: c.T}
	response.assertMatchesContract(request)
	return response, nil
}

// RequireStatus stops the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
}

// RequireProblem stops the test unless the response is a problem with that status and code.
func (r Response) RequireProblem(status int, code api.ProblemCode) api.Problem {
	r.t.Helper()
	problem := DecodeBody[api.Problem](r, status)
	require.Equal(r.t, code, problem.Code, problem.Detail)
	return problem
}

// RequireFieldError stops the test unless the response is a 400 whose only invalid field has that code.
func (r Response) RequireFieldError(field string, code api.FieldErrorCode) api.FieldError {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, api.ProblemCodeValidationFailed)
	require.Len(r.t, problem.Errors, 1, problem.Detail)
	require.Equal(r.t, field, problem.Errors[0].Field, problem.Detail)
	require.Equal(r.t, code, problem.Errors[0].Code, problem.Detail)
	return problem.Errors[0]
}

// DecodeBody requires the expected status and returns the JSON body.
func DecodeBody[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func (r Response) assertMatchesContract(request *http.Request) {
	r.t.Helper()
	route, pathParams, err := loadContractRouter().FindRoute(request)
	if err != nil {
		assert.Contains(r.t, []int{http.StatusNotFound, http.StatusMethodNotAllowed}, r.Status, "route is not in the contract")
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body)))
}
