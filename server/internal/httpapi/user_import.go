package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/apperror"
	"foyer/server/internal/userimport"
)

func (s *Server) importUsers(c echo.Context) error {
	ctx := c.Request().Context()
	var dryRun bool
	if err := echo.QueryParamsBinder(c).Bool("dryRun", &dryRun).BindError(); err != nil {
		return apperror.NewField("dryRun", apperror.Invalid, "dryRun is not a boolean")
	}
	file, err := openFormFile(c, userimport.MaxBytes)
	if err != nil {
		return err
	}
	defer file.Close()
	rows, err := userimport.ReadRows(ctx, file)
	if err != nil {
		return err
	}
	result, err := s.Accounts.ImportUsers(ctx, rows, dryRun)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, api.ImportResult{
		Applied:        result.Applied,
		NewCount:       result.CountRows(account.ImportNew),
		ChangedCount:   result.CountRows(account.ImportChanged),
		UnchangedCount: result.CountRows(account.ImportUnchanged),
		InvalidCount:   result.CountRows(account.ImportInvalid),
		Rows:           convertItems(result.ListPreviewRows(), toImportRowJSON),
	})
}

func toImportRowJSON(row account.ImportRow) api.ImportRow {
	return api.ImportRow{
		RowNumber:   row.RowNumber,
		Status:      api.ImportRowStatus(row.Status),
		Email:       row.Email,
		DisplayName: row.DisplayName,
		Department:  row.Department,
		Role:        string(row.Role),
		Errors:      convertItems(row.Errors, toFieldErrorJSON),
	}
}
