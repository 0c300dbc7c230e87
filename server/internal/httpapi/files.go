package httpapi

import (
	"errors"
	"mime"
	"mime/multipart"
	"net/http"
	"path"

	"github.com/labstack/echo/v4"

	"foyer/server/api"
	"foyer/server/internal/apperror"
	"foyer/server/internal/imagefile"
)

// multipartMemoryBytes is the size above which an upload is buffered on disk and not in memory.
const multipartMemoryBytes = 64 << 10

var errMissingFile = apperror.NewField("file", apperror.Required, "request is not a multipart form with a file part")

func (s *Server) uploadFile(c echo.Context) error {
	file, err := openFormFile(c, imagefile.MaxBytes)
	if err != nil {
		return err
	}
	defer file.Close()
	storedPath, err := s.Visits.UploadImage(c.Request().Context(), file)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, api.UploadedFile{Path: storedPath})
}

func (s *Server) getFile(c echo.Context) error {
	storedPath := c.Param("path")
	file, err := s.Visits.OpenImage(storedPath)
	if err != nil {
		return err
	}
	defer file.Close()
	return c.Stream(http.StatusOK, mime.TypeByExtension(path.Ext(storedPath)), file)
}

// formFile is an uploaded file whose Close also deletes the form's temporary files.
type formFile struct {
	multipart.File
	form *multipart.Form
}

func (f formFile) Close() error {
	return errors.Join(f.File.Close(), f.form.RemoveAll())
}

// openFormFile opens the multipart field "file".
func openFormFile(c echo.Context, maxBytes int64) (multipart.File, error) {
	if err := c.Request().ParseMultipartForm(multipartMemoryBytes); err != nil {
		return nil, errors.Join(err, errMissingFile)
	}
	form := c.Request().MultipartForm
	header, err := c.FormFile("file")
	if err != nil {
		return nil, errors.Join(errMissingFile, form.RemoveAll())
	}
	if header.Size > maxBytes {
		return nil, errors.Join(&http.MaxBytesError{Limit: maxBytes}, form.RemoveAll())
	}
	file, err := header.Open()
	if err != nil {
		return nil, errors.Join(err, form.RemoveAll())
	}
	return formFile{File: file, form: form}, nil
}
