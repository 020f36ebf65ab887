// Package pdf typesets A4 documents in Latin, Cyrillic and Arabic script. Lengths are millimetres
// from the top left corner of the page, and font sizes are points.
package pdf

import (
	"bytes"
	"fmt"
	"image/png"
	"time"

	"github.com/signintech/gopdf"
)

// The margins follow DIN 5008, and leave room for punched holes.
const (
	MarginLeft  = 25.0
	MarginRight = 20.0
	MarginTop   = 20.0

	a4Width             = 210.0
	a4Height            = 297.0
	defaultMarginBottom = 22.0
	pageLabelOffset     = 14.0
	pageNumberWidth     = 30.0
	hairlineWidth       = 0.15
)

// Color is an RGB colour.
type Color struct{ Red, Green, Blue uint8 }

// The colours of the product's light theme. Text without a colour is black.
var (
	ColorSecondary = Color{0x5B, 0x64, 0x70}
	ColorWarning   = Color{0x92, 0x40, 0x0E}
	ColorBorder    = Color{0xD5, 0xD9, 0xDE}
	ColorFill      = Color{0xF1, 0xF5, 0xF2}
)

// Options describes a document.
type Options struct {
	// Title is in the metadata, and at the foot of each page beside "Seite x von y".
	Title     string
	Author    string
	CreatedAt time.Time
}

// Document is a PDF in the making. Its methods return no errors: Finish returns the first one.
type Document struct {
	// Y is where the next paragraph or table starts.
	Y float64
	// MarginBottom is the height that paragraphs and tables leave free on each page.
	MarginBottom float64

	writer        gopdf.GoPdf
	title         string
	fonts         *gopdf.FontContainer
	embeddedFonts map[string]bool
	err           error
}

// NewDocument returns a document with one empty page.
func NewDocument(options Options) (*Document, error) {
	fonts, err := loadFonts()
	if err != nil {
		return nil, err
	}
	d := &Document{
		MarginBottom: defaultMarginBottom, title: options.Title,
		fonts: fonts, embeddedFonts: map[string]bool{},
	}
	d.writer.Start(gopdf.Config{Unit: gopdf.UnitMM, PageSize: gopdf.Rect{W: a4Width, H: a4Height}})
	d.writer.SetInfo(gopdf.PdfInfo{
		Title: options.Title, Author: options.Author, Creator: "Klarzeit", CreationDate: options.CreatedAt,
	})
	d.AddPage()
	return d, nil
}

// ContentWidth is the width between the margins.
func (d *Document) ContentWidth() float64 {
	return a4Width - MarginLeft - MarginRight
}

// ContentBottom is the lowest Y that paragraphs and tables reach.
func (d *Document) ContentBottom() float64 {
	return a4Height - d.MarginBottom
}

// AddPage continues at the top of a new page.
func (d *Document) AddPage() {
	d.writer.AddPage()
	d.Y = MarginTop
}

// EnsureSpace adds a page unless height fits below Y, and reports whether it did.
func (d *Document) EnsureSpace(height float64) bool {
	needsPage := d.Y+height > d.ContentBottom() && d.Y > MarginTop
	if needsPage {
		d.AddPage()
	}
	return needsPage
}

// DrawRule draws a horizontal hairline.
func (d *Document) DrawRule(x, y, width float64, color Color) {
	d.writer.SetStrokeColor(color.Red, color.Green, color.Blue)
	d.writer.SetLineWidth(hairlineWidth)
	d.writer.Line(x, y, x+width, y)
}

// FillRectangle draws a rectangle without an outline.
func (d *Document) FillRectangle(x, y, width, height float64, color Color) {
	d.writer.SetFillColor(color.Red, color.Green, color.Blue)
	d.writer.RectFromUpperLeftWithStyle(x, y, width, height, "F")
}

// DrawPNG scales the image to fit maxWidth and maxHeight, with its top right corner at right, top.
func (d *Document) DrawPNG(content []byte, right, top, maxWidth, maxHeight float64) {
	header, err := png.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		d.recordError(err)
		return
	}
	holder, err := gopdf.ImageHolderByBytes(content)
	if err != nil {
		d.recordError(err)
		return
	}
	scale := min(maxWidth/float64(header.Width), maxHeight/float64(header.Height))
	size := gopdf.Rect{W: float64(header.Width) * scale, H: float64(header.Height) * scale}
	d.recordError(d.writer.ImageByHolder(holder, right-size.W, top, &size))
}

// Finish labels the pages and returns the file. decoratePage may be nil; it is called on each page,
// counted from 1, to draw a header or footer.
func (d *Document) Finish(decoratePage func(pageNumber int)) ([]byte, error) {
	pageCount := d.writer.GetNumberOfPages()
	style := Style{Size: 7.5, Color: ColorSecondary}
	y := a4Height - pageLabelOffset
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		d.recordError(d.writer.SetPage(pageNumber))
		if decoratePage != nil {
			decoratePage(pageNumber)
		}
		d.DrawText(d.title, MarginLeft, y, d.ContentWidth()-pageNumberWidth, style)
		label := fmt.Sprintf("Seite %d von %d", pageNumber, pageCount)
		d.DrawText(label, MarginLeft, y, d.ContentWidth(), style.WithAlignment(AlignRight))
	}
	if d.err != nil {
		return nil, d.err
	}
	return d.writer.GetBytesPdfReturnErr()
}

func (d *Document) recordError(err error) {
	if d.err == nil {
		d.err = err
	}
}
