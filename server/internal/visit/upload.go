package visit

import (
	"context"
	"io"
	"time"

	"foyer/server/internal/apperror"
	"foyer/server/internal/imagefile"
	"foyer/server/internal/record"
)

// unusedUploadLifetime is the time that a client has to use an upload in a record.
const unusedUploadLifetime = 24 * time.Hour

// NewUnknownUploadError reports that field holds a path that UploadImage did not return.
func NewUnknownUploadError(field string) error {
	return apperror.NewField(field, apperror.Unknown, "%s is not the path of an upload", field)
}

// UploadImage stores a PNG or JPEG image without its metadata and returns its path.
func (s *Service) UploadImage(ctx context.Context, content io.ReadSeeker) (string, error) {
	image, err := imagefile.InspectImage(content)
	if err != nil {
		return "", err
	}
	// The record precedes the file, so that a crash cannot leave a file that the cleanup does not find.
	upload := Upload{Path: record.NewID() + image.Extension, ExpiresAt: s.Clock.Now().Add(unusedUploadLifetime)}
	if err := s.Uploads.CreateUpload(ctx, upload); err != nil {
		return "", err
	}
	return upload.Path, s.Files.WriteFile(upload.Path, func(file io.Writer) error { return image.WritePixels(ctx, file) })
}

// OpenImage returns the content of an upload.
func (s *Service) OpenImage(path string) (io.ReadCloser, error) {
	return s.Files.OpenFile(path)
}

// DeleteUnusedUploads deletes the expired uploads that no record uses.
func (s *Service) DeleteUnusedUploads(ctx context.Context) error {
	return s.Uploads.DeleteUnusedUploads(ctx, s.Clock.Now(), s.Files.DeleteFile)
}
