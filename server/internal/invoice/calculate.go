package invoice

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/german"
	"klarzeit/server/internal/invoice/document"
)

// calculateContent bills entries with one line per site and rate, ordered by site and date.
func calculateContent(from, to calendar.Date, entries []billableEntry, vatMode api.VatMode) document.Content {
	type lineKey struct {
		siteID    uuid.UUID
		rateCents int
	}
	content := document.Content{
		PeriodFrom: from, PeriodTo: to, VATMode: vatMode, Lines: []document.Line{}, Entries: []document.Entry{},
	}
	lineIndexes, secondsByLine := map[lineKey]int{}, map[int]int{}
	for _, entry := range slices.SortedStableFunc(slices.Values(entries), compareBySiteAndStart) {
		key := lineKey{entry.SiteID, entry.RateCents}
		lineIndex, hasLine := lineIndexes[key]
		if !hasLine {
			lineIndex = len(content.Lines)
			lineIndexes[key] = lineIndex
			content.Lines = append(content.Lines, document.Line{
				SiteID: entry.SiteID, SiteName: entry.SiteName, SiteAddress: entry.SiteAddress,
				FirstDate: entry.Date, RateCents: entry.RateCents,
			})
		}
		content.Lines[lineIndex].LastDate = entry.Date
		secondsByLine[lineIndex] += entry.WorkedSeconds
		content.Entries = append(content.Entries, document.Entry{
			ID: entry.ID, LineIndex: lineIndex, Date: entry.Date,
			StartedAt: entry.StartedAt.UTC(), StoppedAt: entry.StoppedAt.UTC(), WorkedSeconds: entry.WorkedSeconds,
		})
	}

	for index := range content.Lines {
		line := &content.Lines[index]
		line.HourHundredths = german.RoundToHundredthsOfHour(secondsByLine[index])
		line.AmountCents = divideBy100(line.HourHundredths * line.RateCents)
		content.TotalCents += line.AmountCents
	}
	content.VATCents = divideBy100(content.TotalCents * content.GetVATPercent())
	return content
}

func compareBySiteAndStart(a, b billableEntry) int {
	return cmp.Or(
		cmp.Compare(a.SiteName, b.SiteName),
		slices.Compare(a.SiteID[:], b.SiteID[:]),
		cmp.Compare(a.Date, b.Date),
		a.StartedAt.Compare(b.StartedAt),
	)
}

// divideBy100 rounds a non-negative value half up.
func divideBy100(value int) int {
	return (value + 50) / 100
}

// hasSameCharges reports whether a and b bill the same times at the same rates and VAT. A renamed
// site changes no charge, although it can reorder the lines.
func hasSameCharges(a, b document.Content) bool {
	entriesOfA := collection.IndexBy(a.Entries, getEntryID)
	isDifferent := func(entry document.Entry) bool {
		other, exists := entriesOfA[entry.ID]
		return !exists || !other.HasTimes(entry.StartedAt, entry.StoppedAt, entry.WorkedSeconds) ||
			a.Lines[other.LineIndex].RateCents != b.Lines[entry.LineIndex].RateCents
	}
	return a.VATMode == b.VATMode && len(a.Entries) == len(b.Entries) && !slices.ContainsFunc(b.Entries, isDifferent)
}

func getEntryID(entry document.Entry) uuid.UUID { return entry.ID }

// negateContent returns the content of the cancellation invoice, which has no entries.
func negateContent(content document.Content) document.Content {
	content.Lines, content.Entries = slices.Clone(content.Lines), []document.Entry{}
	for index := range content.Lines {
		line := &content.Lines[index]
		line.HourHundredths, line.AmountCents = -line.HourHundredths, -line.AmountCents
	}
	content.TotalCents, content.VATCents = -content.TotalCents, -content.VATCents
	return content
}
