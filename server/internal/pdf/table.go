package pdf

const (
	cellPaddingX     = 1.5
	cellPaddingY     = 0.35 // of a line height
	detailFontRatio  = 0.87
	captionFontRatio = 1.15
	captionGap       = 1.5
)

// Column is a column of a Table. One column may have Width 0: it takes the remaining width.
type Column struct {
	Header    string
	Width     float64
	Alignment Alignment
}

// Row is a row of a Table. Its cells wrap, and it is never split between pages.
type Row struct {
	Cells []string
	// Details holds a smaller grey text below each cell. It may be shorter than Cells.
	Details []string
	Bold    bool
	Shaded  bool
	// KeepWithPrevious stops a total from starting a page on its own.
	KeepWithPrevious bool
	// OmitRule leaves out the line below the row, which joins it to the next one.
	OmitRule bool
}

// Table spans the content width. Its caption and header repeat on each page.
type Table struct {
	Caption  string
	FontSize float64
	Columns  []Column
	Rows     []Row
}

type cellLayout struct {
	lines, detailLines []string
	style, detailStyle Style
}

type rowLayout struct {
	Row
	cells           []cellLayout
	padding, height float64
}

// WriteTable draws table at Y, with page breaks, and advances Y.
func (d *Document) WriteTable(table Table) {
	widths := d.getColumnWidths(table.Columns)
	headerRow := Row{Bold: true, Shaded: true}
	for _, column := range table.Columns {
		headerRow.Cells = append(headerRow.Cells, column.Header)
	}
	header := d.layOutRow(headerRow, table.Columns, widths, table.FontSize*detailFontRatio)
	rows := make([]rowLayout, len(table.Rows))
	for index, row := range table.Rows {
		rows[index] = d.layOutRow(row, table.Columns, widths, table.FontSize)
	}
	captionStyle := Style{Size: table.FontSize * captionFontRatio, Bold: true}
	drawHead := func(caption string) {
		if table.Caption != "" {
			d.Y += d.DrawText(caption, MarginLeft, d.Y, d.ContentWidth(), captionStyle) + captionGap
		}
		d.drawRow(header, widths)
	}

	captionHeight := d.MeasureHeight(table.Caption, d.ContentWidth(), captionStyle) + captionGap
	d.EnsureSpace(captionHeight + header.height + measureRowGroup(rows))
	drawHead(table.Caption)
	for index, row := range rows {
		if index > 0 && d.EnsureSpace(measureRowGroup(rows[index:])) {
			drawHead(table.Caption + " (Fortsetzung)")
		}
		d.drawRow(row, widths)
	}
}

// measureRowGroup returns the height of the first row and of the rows that are kept with it.
func measureRowGroup(rows []rowLayout) float64 {
	height := 0.0
	for index, row := range rows {
		if index > 0 && !row.KeepWithPrevious {
			break
		}
		height += row.height
	}
	return height
}

func (d *Document) getColumnWidths(columns []Column) []float64 {
	remainingWidth := d.ContentWidth()
	for _, column := range columns {
		remainingWidth -= column.Width
	}
	widths := make([]float64, len(columns))
	for index, column := range columns {
		if widths[index] = column.Width; column.Width == 0 {
			widths[index] = remainingWidth
		}
	}
	return widths
}

func (d *Document) layOutRow(row Row, columns []Column, widths []float64, fontSize float64) rowLayout {
	style := Style{Size: fontSize, Bold: row.Bold}
	detailStyle := Style{Size: fontSize * detailFontRatio, Color: ColorSecondary}
	textHeight := style.LineHeight()
	cells := make([]cellLayout, len(row.Cells))
	for index, text := range row.Cells {
		width, alignment := widths[index]-2*cellPaddingX, columns[index].Alignment
		cell := cellLayout{style: style.WithAlignment(alignment), detailStyle: detailStyle.WithAlignment(alignment)}
		cell.lines = d.WrapText(text, width, style)
		if index < len(row.Details) {
			cell.detailLines = d.WrapText(row.Details[index], width, detailStyle)
		}
		cells[index] = cell
		textHeight = max(textHeight,
			float64(len(cell.lines))*style.LineHeight()+float64(len(cell.detailLines))*detailStyle.LineHeight())
	}
	padding := cellPaddingY * style.LineHeight()
	return rowLayout{Row: row, cells: cells, padding: padding, height: textHeight + 2*padding}
}

func (d *Document) drawRow(row rowLayout, widths []float64) {
	if row.Shaded {
		d.FillRectangle(MarginLeft, d.Y, d.ContentWidth(), row.height, ColorFill)
	}
	x := MarginLeft + cellPaddingX
	for index, cell := range row.cells {
		y, width := d.Y+row.padding, widths[index]-2*cellPaddingX
		y += d.drawLines(cell.lines, x, y, width, cell.style)
		d.drawLines(cell.detailLines, x, y, width, cell.detailStyle)
		x += widths[index]
	}
	d.Y += row.height
	if !row.OmitRule {
		d.DrawRule(MarginLeft, d.Y, d.ContentWidth(), ColorBorder)
	}
}
