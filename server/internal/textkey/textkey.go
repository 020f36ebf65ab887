// Package textkey compares names as people do.
package textkey

import (
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// dottedIReplacer merges the Turkish forms of i, so that YILDIZ equals Yıldız.
var dottedIReplacer = strings.NewReplacer("ı", "i", "i\u0307", "i")

// Create returns a key that ignores letter case, Unicode composition and repeated or outer spaces.
func Create(text string) string {
	folded := dottedIReplacer.Replace(cases.Fold().String(norm.NFC.String(text)))
	return strings.Join(strings.Fields(folded), " ")
}
