package userimport

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
)

// maxElementCount allows MaxRows rows of about 40 columns.
const maxElementCount = 1_500_000

// xmlUsage accumulates the sizes that determine the memory that excelize needs for a workbook.
type xmlUsage struct {
	elementCount         int
	maxRowValueCount     int64
	maxSharedStringBytes int64
}

// checkArchive rejects a corrupt XLSX file, of which excelize would silently read only the start,
// and one that expands beyond the limits.
func checkArchive(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return err
	}
	var usage xmlUsage
	remainingBytes := uint64(maxUnzippedBytes)
	for _, entry := range archive.File {
		// archive/zip fails a read beyond the declared size.
		if entry.UncompressedSize64 > remainingBytes {
			return fmt.Errorf("unzipped size exceeds %d bytes", maxUnzippedBytes)
		}
		remainingBytes -= entry.UncompressedSize64
		if err := usage.addEntry(entry); err != nil {
			return err
		}
	}
	// excelize copies every shared string of a row before it returns the row.
	if usage.maxRowValueCount*usage.maxSharedStringBytes > maxUnzippedBytes {
		return fmt.Errorf("%d values in a row with strings of %d bytes can exceed %d bytes",
			usage.maxRowValueCount, usage.maxSharedStringBytes, maxUnzippedBytes)
	}
	return nil
}

func (u *xmlUsage) addEntry(entry *zip.File) error {
	content, err := entry.Open()
	if err != nil {
		return err
	}
	defer content.Close()
	err = u.addElements(xml.NewDecoder(content))
	// Images and printer settings are not XML.
	if _, isSyntaxError := errors.AsType[*xml.SyntaxError](err); isSyntaxError && path.Ext(entry.Name) != ".xml" {
		return nil
	}
	return err
}

func (u *xmlUsage) addElements(decoder *xml.Decoder) error {
	var rowValueCount, sharedStringOffset int64
	for u.elementCount <= maxElementCount {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		switch element := token.(type) {
		case xml.StartElement:
			u.elementCount++
		case xml.EndElement:
			switch element.Name.Local {
			case "v":
				rowValueCount++
				u.maxRowValueCount = max(u.maxRowValueCount, rowValueCount)
			case "row":
				rowValueCount = 0
			case "si":
				u.maxSharedStringBytes = max(u.maxSharedStringBytes, decoder.InputOffset()-sharedStringOffset)
				sharedStringOffset = decoder.InputOffset()
			}
		}
	}
	return fmt.Errorf("workbook has more than %d XML elements", maxElementCount)
}
