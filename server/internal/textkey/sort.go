package textkey

import (
	"slices"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

// SortByName sorts items in German dictionary order, whatever the database's collation is.
func SortByName[T any](items []T, getName func(T) string) {
	collator := collate.New(language.German, collate.Numeric)
	slices.SortStableFunc(items, func(a, b T) int { return collator.CompareString(getName(a), getName(b)) })
}
