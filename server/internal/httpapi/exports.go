package httpapi

import (
	"io"
	"net/http"
	"os"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"foyer/server/api"
	"foyer/server/internal/validation"
)

const xlsxContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

func (s *Server) exportVisits(c echo.Context) error {
	ctx := c.Request().Context()
	params := api.ListVisitsParams{
		Filter:  lo.EmptyableToPtr(api.VisitFilter(c.QueryParam("filter"))),
		Purpose: lo.EmptyableToPtr(c.QueryParam("purpose")),
		From:    lo.EmptyableToPtr(c.QueryParam("from")),
		To:      lo.EmptyableToPtr(c.QueryParam("to")),
	}
	if err := validation.CheckStruct(ctx, &params); err != nil {
		return err
	}
	return sendWorkbook(c, "visits.xlsx", func(file io.Writer) error {
		return s.Reports.ExportVisits(ctx, toVisitFilter(params), file)
	})
}

func (s *Server) exportBookings(c echo.Context) error {
	ctx := c.Request().Context()
	params := api.GetReportParams{From: c.QueryParam("from"), To: c.QueryParam("to")}
	if err := validation.CheckStruct(ctx, &params); err != nil {
		return err
	}
	return sendWorkbook(c, "bookings.xlsx", func(file io.Writer) error {
		return s.Reports.ExportBookings(ctx, toDateRange(params), file)
	})
}

// sendWorkbook spools the workbook to a temporary file. A failure then gives a problem document and
// not a truncated file, and Content-Length lets the client show progress.
func sendWorkbook(c echo.Context, fileName string, writeWorkbook func(io.Writer) error) error {
	file, err := os.CreateTemp("", "foyer-export-")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())
	defer file.Close()
	if err := writeWorkbook(file); err != nil {
		return err
	}
	c.Response().Header().Set(echo.HeaderContentType, xlsxContentType)
	c.Response().Header().Set(echo.HeaderContentDisposition, "attachment; filename="+fileName)
	http.ServeContent(c.Response(), c.Request(), fileName, time.Time{}, file)
	return nil
}
