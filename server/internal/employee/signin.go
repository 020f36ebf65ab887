package employee

import (
	"context"
	"net/http"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/ratelimit"
)

var (
	attemptsPerDevice = ratelimit.Rule{Name: "code sign-in per device", Limit: 10, Window: 15 * time.Minute}
	// The client chooses its deviceId, hence a second limit. It is high because a crew shares one Wi-Fi.
	failuresPerIP = ratelimit.Rule{Name: "code sign-in per IP", Limit: 100, Window: 15 * time.Minute}
)

// SignIn exchanges a sign-in code for a token.
func (s *Service) SignIn(ctx context.Context, input api.CodeCredentials, clientIP string) (api.PhoneSession, error) {
	ipAttempt, err := s.Limiter.Reserve(ctx, failuresPerIP, clientIP)
	if err != nil {
		return api.PhoneSession{}, err
	}
	if _, refusal := s.Limiter.Reserve(ctx, attemptsPerDevice, input.DeviceID); refusal != nil {
		// No code was tried, so one blocked phone doesn't use up the attempts of its crew.
		if err := s.Limiter.Release(ctx, ipAttempt); err != nil {
			return api.PhoneSession{}, err
		}
		return api.PhoneSession{}, refusal
	}
	db := s.DB.WithContext(ctx)
	code, err := s.verifyCode(db, normalizeCode(input.Code))
	if err != nil {
		return api.PhoneSession{}, err
	}
	if err := s.Limiter.Release(ctx, ipAttempt); err != nil {
		return api.PhoneSession{}, err
	}
	return s.createSession(db, code)
}

func (s *Service) verifyCode(db *gorm.DB, code string) (signInCode, error) {
	var found signInCode
	if err := db.Where("lookup_index = ?", s.calculateLookupIndex(code)).Limit(1).Find(&found).Error; err != nil {
		return found, err
	}
	if bcrypt.CompareHashAndPassword([]byte(found.CodeHash), []byte(code)) != nil {
		return found, apperror.New(http.StatusUnauthorized, "not_recognised", "the sign-in code is unknown")
	}
	if found.RevokedAt != nil {
		return found, apperror.Revoked()
	}
	return found, nil
}

func (s *Service) createSession(db *gorm.DB, code signInCode) (api.PhoneSession, error) {
	var signedIn Employee
	err := db.Raw("UPDATE employees SET last_contact_at = ? WHERE id = ? RETURNING *", s.Now(), code.EmployeeID).Scan(&signedIn).Error
	if err != nil {
		return api.PhoneSession{}, err
	}
	employer, err := company.Get(db, signedIn.CompanyID)
	if err != nil {
		return api.PhoneSession{}, err
	}
	token, err := s.PhoneTokens.Sign(phonetoken.Identity{CodeID: code.ID, EmployeeID: signedIn.ID, CompanyID: employer.ID})
	if err != nil {
		return api.PhoneSession{}, err
	}
	s.Events.NotifyManagers(employer.ID, api.LiveEventTypeEmployeesChanged)
	return api.PhoneSession{Token: token, Employee: signedIn.ToPhoneAPI(), Company: employer.ToPhoneAPI()}, nil
}
