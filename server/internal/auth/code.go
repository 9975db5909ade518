package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth/queries"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
)

const (
	codeLifetime    = 10 * time.Minute
	codeValueCount  = 1_000_000
	maxCodeAttempts = 5
)

// signInLimit allows maxCount events in each window. The counts are in PostgreSQL, so every process shares them.
type signInLimit struct {
	name     string
	maxCount int32
	window   time.Duration
}

var (
	emailRequestLimit = signInLimit{name: "email-requests", maxCount: 5, window: time.Hour}
	emailFailureLimit = signInLimit{name: "email-failures", maxCount: 20, window: 24 * time.Hour}
	// ipRequestLimit is high because a carrier NAT puts many phones behind one address.
	ipRequestLimit = signInLimit{name: "ip-requests", maxCount: 600, window: time.Hour}
)

var (
	errTooManyCodes    = httpapi.NewError(http.StatusTooManyRequests, "too_many_codes", "too many sign-in codes were requested in the last hour")
	errSignInLocked    = httpapi.NewError(http.StatusTooManyRequests, "sign_in_locked", "too many incorrect codes were entered for this email in the last 24 hours")
	errIncorrectCode   = httpapi.NewError(http.StatusBadRequest, "incorrect_code", "code is incorrect")
	errCodeExpired     = httpapi.NewError(http.StatusBadRequest, "code_expired", "code is expired, used or out of attempts")
	errMailUnavailable = httpapi.NewError(http.StatusServiceUnavailable, "mail_unavailable", "sign-in code could not be sent")
)

// RequestCode emails a new code, which replaces any earlier one. It does the same whether or not the address has an account.
func (service *Service) RequestCode(ctx context.Context, emailText string, mailLanguage language.Code) error {
	email, err := NormalizeEmail(emailText)
	if err != nil {
		return err
	}
	if err := service.admitCodeRequest(ctx, email); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	if err := service.queries.UpsertCode(ctx, queries.UpsertCodeParams{
		EmailHash: service.hashEmail(email),
		CodeHash:  service.computeHash("code", email, code),
		ExpiresAt: service.now().Add(codeLifetime),
	}); err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	// The email is not a job, because a job would have to store the code.
	if err := service.mailer.Send(ctx, newCodeMessage(email, code, mailLanguage)); err != nil {
		return fmt.Errorf("%w: %w", errMailUnavailable, err)
	}
	return nil
}

// ConsumeCode uses up the code and returns the normalized address that it proves.
func (service *Service) ConsumeCode(ctx context.Context, emailText, code string) (string, error) {
	email, err := NormalizeEmail(emailText)
	if err != nil {
		return "", err
	}
	// An incorrect code must commit its counters, so the transaction does not report it as an error.
	var isCorrect bool
	err = pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) (err error) {
		isCorrect, err = service.attemptCode(ctx, queries.New(tx), email, code)
		return err
	})
	if err != nil {
		return "", err
	}
	if !isCorrect {
		return "", errIncorrectCode
	}
	return email, nil
}

// attemptCode holds the lock on the code's row, which serializes concurrent attempts.
func (service *Service) attemptCode(ctx context.Context, txQueries *queries.Queries, email, code string) (bool, error) {
	emailHash := service.hashEmail(email)
	stored, err := txQueries.LockCode(ctx, queries.LockCodeParams{EmailHash: emailHash, Now: service.now()})
	if errors.Is(err, pgx.ErrNoRows) {
		return false, errCodeExpired
	}
	if err != nil {
		return false, fmt.Errorf("lock code: %w", err)
	}
	if err := service.checkFailureLimit(ctx, txQueries, email); err != nil {
		return false, err
	}
	if stored.AttemptCount >= maxCodeAttempts {
		return false, errCodeExpired
	}
	if hmac.Equal(stored.CodeHash, service.computeHash("code", email, code)) {
		return true, txQueries.DeleteCode(ctx, emailHash)
	}
	if _, err := service.countEvent(ctx, txQueries, emailFailureLimit, email); err != nil {
		return false, err
	}
	return false, txQueries.IncrementCodeAttempts(ctx, emailHash)
}

func (service *Service) admitCodeRequest(ctx context.Context, email string) error {
	if err := service.checkFailureLimit(ctx, service.queries, email); err != nil {
		return err
	}
	if err := service.countCodeRequest(ctx, ipRequestLimit, httpapi.GetClientIP(ctx)); err != nil {
		return err
	}
	return service.countCodeRequest(ctx, emailRequestLimit, email)
}

func (service *Service) countCodeRequest(ctx context.Context, limit signInLimit, key string) error {
	requestCount, err := service.countEvent(ctx, service.queries, limit, key)
	if err != nil {
		return err
	}
	if requestCount > limit.maxCount {
		return errTooManyCodes
	}
	return nil
}

func (service *Service) checkFailureLimit(ctx context.Context, counters *queries.Queries, email string) error {
	failureCount, err := counters.GetCounter(ctx, queries.GetCounterParams{
		KeyHash: service.computeHash(emailFailureLimit.name, email), Now: service.now(),
	})
	if err != nil {
		return fmt.Errorf("read counter %s: %w", emailFailureLimit.name, err)
	}
	if failureCount >= emailFailureLimit.maxCount {
		return errSignInLocked
	}
	return nil
}

// countEvent returns the number of events for key in the current window, this one included.
func (service *Service) countEvent(ctx context.Context, counters *queries.Queries, limit signInLimit, key string) (int32, error) {
	now := service.now()
	eventCount, err := counters.IncrementCounter(ctx, queries.IncrementCounterParams{
		KeyHash: service.computeHash(limit.name, key), Now: now, ExpiresAt: now.Add(limit.window),
	})
	if err != nil {
		return 0, fmt.Errorf("increment counter %s: %w", limit.name, err)
	}
	return eventCount, nil
}
