package contract_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/api"
	"foyer/server/internal/account"
	"foyer/server/internal/record"
	"foyer/server/test/harness"
)

func deleteUnusedUploads(t *testing.T, office harness.Office) {
	require.NoError(t, office.Visits.DeleteUnusedUploads(account.WithSystemCaller(t.Context())))
}

func TestGetFile_ServesUncacheableImage(t *testing.T) {
	office := startOffice(t)

	response := office.HR.Get("/files/" + office.HR.UploadSignature())

	_, err := png.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestGetFile_ServesOnlyUploads(t *testing.T) {
	office := startOffice(t)
	for _, name := range []string{"inside.png", "../outside.png"} {
		require.NoError(t, os.WriteFile(filepath.Join(office.UploadDirectory, name), harness.GetSignaturePNG(), 0o600))
	}

	for _, path := range []string{"inside.png", "..%2Foutside.png", record.NewID() + ".png"} {
		assert.Equal(t, "404 not_found", formatOutcome(office.HR.Get("/files/"+path)), path)
	}
}

func TestUploadFile_RemovesEXIF(t *testing.T) {
	office := startOffice(t)
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	exifSegment := []byte("\xFF\xE1\x00\x15Exif\x00\x00GPS 52.5,13.4")
	content := slices.Insert(photo.Bytes(), 2, exifSegment...)

	uploaded := harness.DecodeBody[api.UploadedFile](office.HR.PostFile("/files", content), http.StatusCreated)

	stored, err := os.ReadFile(filepath.Join(office.UploadDirectory, uploaded.Path))
	require.NoError(t, err)
	assert.Equal(t, "image/jpeg", http.DetectContentType(stored))
	assert.NotContains(t, string(stored), "GPS")
}

func TestUploadFile_RejectsInvalidContentWithoutStoring(t *testing.T) {
	office := startOffice(t)

	for name, content := range map[string][]byte{"empty": {}, "SVG": []byte("<svg></svg>"), "truncated PNG": harness.GetSignaturePNG()[:100]} {
		assert.Equal(t, "400 file unsupported_image", formatOutcome(office.HR.PostFile("/files", content)), name)
	}
	assert.Empty(t, listStoredFiles(office))
}

func TestUploadFile_AcceptsAtMost10MiB(t *testing.T) {
	office := startOffice(t)

	for byteCount, expected := range map[int]string{10 << 20: "201", 10<<20 + 1: "413 payload_too_large"} {
		padded := make([]byte, byteCount)
		copy(padded, harness.GetSignaturePNG())
		assert.Equal(t, expected, formatOutcome(office.HR.PostFile("/files", padded)))
	}
}

func TestUploadFile_RequiresFilePart(t *testing.T) {
	startOffice(t).HR.Post("/files", jsonObject{}).RequireFieldError("file", api.FieldErrorCodeRequired)
}

func TestUploadCleanup_DeletesUnusedUploadAfter24Hours(t *testing.T) {
	office := startOffice(t)
	path := office.HR.UploadSignature()

	office.SetTime("2027-07-07T06:59:59Z")
	deleteUnusedUploads(t, office)
	assert.Equal(t, []string{path}, listStoredFiles(office))

	office.SetTime("2027-07-07T07:00:00Z")
	deleteUnusedUploads(t, office)
	assert.Empty(t, listStoredFiles(office))
}

func TestUploadCleanup_KeepsOnlyReferencedImages(t *testing.T) {
	office := startOffice(t)
	visit := checkInNewVisitor(office, "Ada Byron", nil)
	replacedPhotoPath, photoPath := office.HR.UploadSignature(), office.HR.UploadSignature()
	patchRecord[api.Visitor](office.HR, "/visitors/"+visit.VisitorID, jsonObject{"idPhotoPath": replacedPhotoPath})
	patchRecord[api.Visitor](office.HR, "/visitors/"+visit.VisitorID, jsonObject{"idPhotoPath": photoPath})
	office.Clock.Advance(48 * time.Hour)

	deleteUnusedUploads(t, office)

	assert.ElementsMatch(t, []string{visit.SignaturePath, photoPath}, listStoredFiles(office))
}

func TestUploadCleanup_RunsOnSchedule(t *testing.T) {
	office := startOffice(t)
	office.HR.UploadSignature()

	assert.Eventually(t, func() bool {
		office.Clock.Advance(time.Hour)
		return len(listStoredFiles(office)) == 0
	}, time.Minute, 10*time.Millisecond)
}
