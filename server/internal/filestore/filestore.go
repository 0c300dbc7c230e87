// Package filestore keeps uploads in a directory.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"regexp"

	"foyer/server/internal/apperror"
)

// partialSuffix marks a file that is being written. DeleteFile removes one that a crash left behind.
const partialSuffix = ".partial"

var pathPattern = regexp.MustCompile(`^[0-9a-f-]{36}\.(png|jpg)$`)

// Store implements visit.FileStore.
type Store struct {
	root *os.Root
}

// Open creates directory if necessary and returns a Store confined to it.
func Open(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create UPLOAD_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open UPLOAD_DIRECTORY: %w", err)
	}
	return &Store{root: root}, nil
}

// Close releases the directory.
func (s *Store) Close() error {
	return s.root.Close()
}

// WriteFile writes a partial file, flushes it to disk and renames it to path.
func (s *Store) WriteFile(path string, writeContent func(io.Writer) error) error {
	file, err := s.root.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	if err := errors.Join(writeContent(file), file.Sync(), file.Close()); err != nil {
		return errors.Join(err, s.DeleteFile(path))
	}
	if err := s.root.Rename(path+partialSuffix, path); err != nil {
		return err
	}
	directory, err := s.root.Open(".")
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// OpenFile opens a completely written file.
func (s *Store) OpenFile(path string) (io.ReadCloser, error) {
	if !pathPattern.MatchString(path) {
		return nil, apperror.New(apperror.NotFound, "path is not the path of an upload")
	}
	file, err := s.root.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.New(apperror.NotFound, "file %s does not exist", path)
	}
	return file, err
}

// DeleteFile deletes the file and its partial file, if they exist.
func (s *Store) DeleteFile(path string) error {
	for _, name := range []string{path, path + partialSuffix} {
		if err := s.root.Remove(name); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
