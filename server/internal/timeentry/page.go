package timeentry

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/paging"
)

const defaultPageSize = 100

// cursor is the sort key of the last row of a page. Only time entries sort by date first.
type cursor struct {
	date    calendar.Date
	instant time.Time
	id      uuid.UUID
}

func newCursor(instant time.Time, id uuid.UUID) cursor {
	return cursor{date: calendar.GetLocalDate(instant, time.UTC), instant: instant, id: id}
}

func (c cursor) format() string {
	return string(c.date) + "_" + strconv.FormatInt(c.instant.UnixMicro(), 10) + "_" + c.id.String()
}

func parseCursor(text string) (cursor, error) {
	dateText, remainder, _ := strings.Cut(text, "_")
	microsecondsText, idText, _ := strings.Cut(remainder, "_")
	date, dateErr := time.Parse(time.DateOnly, dateText)
	microseconds, microsecondsErr := strconv.ParseUint(microsecondsText, 10, 55)
	id, idErr := uuid.Parse(idText)
	if dateErr != nil || date.Year() < 1 || microsecondsErr != nil || idErr != nil {
		return cursor{}, paging.ErrInvalidCursor
	}
	return cursor{date: calendar.Date(dateText), instant: time.UnixMicro(int64(microseconds)), id: id}, nil
}

// findNewestFirst reads the rows after cursorText for paging.TruncateRows, ordered by two columns.
func findNewestFirst(query *gorm.DB, instantColumn, idColumn string, cursorText *string, pageSize int, rows any) error {
	if cursorText != nil {
		last, err := parseCursor(*cursorText)
		if err != nil {
			return err
		}
		query = query.Where("("+instantColumn+", "+idColumn+") < (?, ?)", last.instant, last.id)
	}
	return query.Order(instantColumn + " DESC, " + idColumn + " DESC").Limit(pageSize + 1).Find(rows).Error
}
