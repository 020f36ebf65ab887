package importer

import (
	"archive/zip"
	"bytes"
	"context"

	"github.com/xuri/excelize/v2"
)

// readWorkbook returns the visible sheets of an XLSX file.
func readWorkbook(ctx context.Context, content []byte) (sheets []sheet, err error) {
	defer func() {
		if recover() != nil { // excelize trusts the indexes in a file
			sheets, err = nil, errUnsupportedFile
		}
	}()
	if err := checkUnpackedSize(content); err != nil {
		return nil, err
	}
	// With equal limits, nothing is unpacked to a temporary file.
	options := excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil || workbook.SheetCount == 0 {
		return nil, errUnsupportedFile
	}
	defer workbook.Close()
	for _, name := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(name); isVisible {
			parsed, err := readWorksheet(ctx, workbook, name)
			if err != nil {
				return nil, err
			}
			sheets = append(sheets, parsed)
		}
	}
	return sheets, nil
}

// checkUnpackedSize may trust the declared sizes, because archive/zip never reads past them.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errUnsupportedFile
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return errUnpackedTooLarge
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

// readWorksheet streams the sheet twice, because one iterator yields either texts or raw values.
func readWorksheet(ctx context.Context, workbook *excelize.File, name string) (sheet, error) {
	parsed := sheet{name: name}
	textRows, textErr := workbook.Rows(name)
	rawRows, rawErr := workbook.Rows(name)
	if textErr != nil || rawErr != nil {
		return parsed, errUnsupportedFile
	}
	defer textRows.Close()
	defer rawRows.Close()
	for number := 1; !parsed.isOverLimit() && textRows.Next() && rawRows.Next(); number++ {
		texts, textErr := textRows.Columns()
		rawValues, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
		if textErr != nil || rawErr != nil || number > excelize.TotalRows {
			return parsed, errUnsupportedFile
		}
		if err := parsed.appendRow(number, texts, rawValues); err != nil {
			return parsed, err
		}
		if err := ctx.Err(); err != nil {
			return parsed, err
		}
	}
	if textRows.Error() != nil {
		return parsed, errUnsupportedFile
	}
	return parsed, nil
}
