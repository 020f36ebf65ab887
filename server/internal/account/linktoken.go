package account

import (
	"crypto/rand"
	"crypto/sha256"
	"net/http"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klarzeit/server/internal/apperror"
)

// createLink returns a link to a console page, and the hash of its token. The token stands in the
// fragment, which browsers send to no server or proxy log.
func (s *Service) createLink(pagePath string) (link string, tokenHash []byte) {
	token := rand.Text()
	return s.Config.PublicURL + pagePath + "#" + token, hashToken(token)
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// consumeToken deletes the unexpired row of token and loads it into row, so a token works once.
func (s *Service) consumeToken(tx *gorm.DB, token string, row any) error {
	deletion := tx.Clauses(clause.Returning{}).
		Where("token_hash = ? AND expires_at > ?", hashToken(token), s.Now()).Delete(row)
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return apperror.New(http.StatusBadRequest, "invalid_token", "token is unknown, used or expired")
	}
	return deletion.Error
}
