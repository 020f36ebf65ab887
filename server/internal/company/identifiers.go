package company

import (
	"regexp"
	"strings"

	"klarzeit/server/internal/apperror"
)

var (
	separatorPattern   = regexp.MustCompile(`[\s\p{Zs}.-]`)
	vatIDPattern       = regexp.MustCompile(`^[A-Z]{2}[A-Z0-9+*]{2,14}$`)
	germanVATIDPattern = regexp.MustCompile(`^DE[0-9]{9}$`)
	ibanPattern        = regexp.MustCompile(`^[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}$`)
)

// NormalizeVATID removes separators from value and refuses the field vatId if it is malformed.
// The empty string stands for none.
func NormalizeVATID(value string) (string, error) {
	vatID := compactIdentifier(value)
	pattern := vatIDPattern
	if strings.HasPrefix(vatID, "DE") {
		pattern = germanVATIDPattern
	}
	if vatID != "" && !pattern.MatchString(vatID) {
		return "", apperror.Invalid("vatId", "invalid", "vatId must be a country code and a number, such as DE123456789")
	}
	return vatID, nil
}

func normalizeIBAN(value string) (string, error) {
	iban := compactIdentifier(value)
	if iban != "" && (!ibanPattern.MatchString(iban) || !hasValidCheckDigits(iban)) {
		return "", apperror.Invalid("iban", "invalid", "iban is malformed or its check digits are wrong")
	}
	return iban, nil
}

func compactIdentifier(value string) string {
	return strings.ToUpper(separatorPattern.ReplaceAllString(value, ""))
}

// hasValidCheckDigits applies ISO 7064 MOD 97-10, in which the letters A to Z count 10 to 35.
func hasValidCheckDigits(iban string) bool {
	remainder := 0
	for _, character := range iban[4:] + iban[:4] {
		if character >= 'A' {
			remainder = (remainder*100 + int(character-'A') + 10) % 97
		} else {
			remainder = (remainder*10 + int(character-'0')) % 97
		}
	}
	return remainder == 1
}
