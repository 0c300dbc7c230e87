package httpapi

import (
	"encoding/json"
	"io"
	"net/http"

	"github.com/labstack/echo/v4"
)

// jsonBinder requires the body to be exactly one JSON value. Echo's default binder accepts an empty
// or form-encoded body, which would make a PATCH succeed without changing anything.
type jsonBinder struct{}

func (jsonBinder) Bind(target any, c echo.Context) error {
	content, err := io.ReadAll(c.Request().Body)
	if err != nil {
		return echo.NewHTTPError(http.StatusBadRequest, "request body is incomplete").SetInternal(err)
	}
	if err := json.Unmarshal(content, target); err != nil {
		return echo.NewHTTPError(http.StatusBadRequest, err.Error()).SetInternal(err)
	}
	return nil
}
