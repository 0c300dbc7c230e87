package filestore_test

import (
	"errors"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/internal/apperror"
	"foyer/server/internal/filestore"
)

const uploadPath = "00000000-0000-7000-8000-000000000001.png"

func openStore(t *testing.T) (store *filestore.Store, directory string) {
	directory = filepath.Join(t.TempDir(), "uploads")
	store, err := filestore.Open(directory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	return store, directory
}

func writeContent(file io.Writer) error {
	_, err := io.WriteString(file, "content")
	return err
}

func assertNotFound(t *testing.T, store *filestore.Store, path string) {
	t.Helper()
	_, err := store.OpenFile(path)
	assert.True(t, apperror.HasCode(err, apperror.NotFound), "path %q gave error %v", path, err)
}

func TestWriteFile_StoresContent(t *testing.T) {
	store, _ := openStore(t)

	require.NoError(t, store.WriteFile(uploadPath, writeContent))

	file, err := store.OpenFile(uploadPath)
	require.NoError(t, err)
	defer file.Close()
	assert.Equal(t, "content", string(lo.Must(io.ReadAll(file))))
}

func TestWriteFile_GrantsAccessToOwnerOnly(t *testing.T) {
	store, directory := openStore(t)

	require.NoError(t, store.WriteFile(uploadPath, writeContent))

	assert.Equal(t, os.FileMode(0o600), lo.Must(os.Stat(filepath.Join(directory, uploadPath))).Mode().Perm())
}

func TestWriteFile_HidesIncompleteFile(t *testing.T) {
	store, _ := openStore(t)

	require.NoError(t, store.WriteFile(uploadPath, func(io.Writer) error {
		assertNotFound(t, store, uploadPath)
		assertNotFound(t, store, uploadPath+".partial")
		return nil
	}))
}

func TestWriteFile_FailureLeavesNoFile(t *testing.T) {
	store, directory := openStore(t)

	err := store.WriteFile(uploadPath, func(file io.Writer) error { return errors.Join(writeContent(file), assert.AnError) })

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, lo.Must(os.ReadDir(directory)))
}

func TestOpenFile_RejectsPathOutsideDirectory(t *testing.T) {
	store, directory := openStore(t)
	outsidePath := filepath.Join(directory, "..", uploadPath)
	require.NoError(t, os.WriteFile(outsidePath, nil, 0o600))

	for _, path := range []string{"../" + uploadPath, outsidePath, ".."} {
		assertNotFound(t, store, path)
	}
}

func TestDeleteFile_RemovesCompleteAndPartialFile(t *testing.T) {
	store, directory := openStore(t)
	for _, name := range []string{uploadPath, uploadPath + ".partial"} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), nil, 0o600))
	}

	require.NoError(t, store.DeleteFile(uploadPath))

	assert.Empty(t, lo.Must(os.ReadDir(directory)))
}

func TestDeleteFile_AcceptsMissingFile(t *testing.T) {
	store, _ := openStore(t)

	assert.NoError(t, store.DeleteFile(uploadPath))
}
