package memory

import (
	"context"
	"time"

	"github.com/samber/lo"

	"foyer/server/internal/visit"
)

func (s *store) CreateUpload(_ context.Context, upload visit.Upload) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.uploads.setRow(upload.Path, upload)
	return nil
}

func (s *store) DeleteUnusedUploads(_ context.Context, now time.Time, deleteFile func(path string) error) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for path, upload := range s.uploads.rows {
		if upload.ReferenceCount > 0 || upload.ExpiresAt.After(now) {
			continue
		}
		if err := deleteFile(path); err != nil {
			return err
		}
		delete(s.uploads.rows, path)
	}
	return nil
}

// replaceIDPhoto moves a reference from previousPath to path. Either may be empty.
func (s *store) replaceIDPhoto(previousPath, path string) error {
	if path != "" && !lo.HasKey(s.uploads.rows, path) {
		return visit.NewUnknownUploadError("idPhotoPath")
	}
	s.retainUpload(path)
	s.releaseUpload(previousPath)
	return nil
}

func (s *store) retainUpload(path string) {
	if upload, exists := s.uploads.rows[path]; exists {
		upload.ReferenceCount++
		s.uploads.setRow(path, upload)
	}
}

func (s *store) releaseUpload(path string) {
	if upload, exists := s.uploads.rows[path]; exists {
		upload.ReferenceCount--
		upload.ExpiresAt = time.Time{}
		s.uploads.setRow(path, upload)
	}
}
