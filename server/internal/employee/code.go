package employee

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"math/big"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
)

const (
	// codeAlphabet leaves out 0, O, 1, I and L, which people confuse.
	codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	codeLength   = 8
)

// latinByCyrillic maps the capital letters that look the same in both scripts.
var latinByCyrillic = map[rune]rune{
	'А': 'A', 'В': 'B', 'С': 'C', 'Е': 'E', 'Н': 'H', 'Ј': 'J', 'К': 'K',
	'М': 'M', 'Р': 'P', 'Ѕ': 'S', 'Т': 'T', 'Х': 'X', 'У': 'Y', 'З': '3',
}

// signInCode is a row of sign_in_codes. It is found by LookupIndex and verified by CodeHash.
type signInCode struct {
	ID          uuid.UUID
	EmployeeID  uuid.UUID
	LookupIndex []byte
	CodeHash    string
	IssuedAt    time.Time
	RevokedAt   *time.Time
}

func generateCode() (string, error) {
	code := make([]byte, codeLength)
	for position := range code {
		index, err := rand.Int(rand.Reader, big.NewInt(int64(len(codeAlphabet))))
		if err != nil {
			return "", err
		}
		code[position] = codeAlphabet[index.Int64()]
	}
	return string(code), nil
}

// normalizeCode undoes what keyboards and messengers do to a code.
func normalizeCode(input string) string {
	return strings.Map(normalizeCodeCharacter, strings.ToUpper(norm.NFKC.String(input)))
}

func normalizeCodeCharacter(character rune) rune {
	switch {
	case unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf):
		return -1
	case character >= '٠' && character <= '٩': // Arabic-Indic digits
		return '0' + character - '٠'
	case character >= '۰' && character <= '۹': // extended Arabic-Indic digits
		return '0' + character - '۰'
	case latinByCyrillic[character] != 0:
		return latinByCyrillic[character]
	}
	return character
}

func (s *Service) calculateLookupIndex(code string) []byte {
	mac := hmac.New(sha256.New, s.Config.DeriveKey("sign-in code index"))
	mac.Write([]byte(code))
	return mac.Sum(nil)
}
