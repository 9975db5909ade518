package account

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
	"islamicallone/server/internal/platform/webpage"
)

const (
	deletionPagePath = "/delete-account"
	maxFormBytes     = 4 << 10
	formTimeout      = 15 * time.Second
)

//go:embed deletion_page.html
var deletionPageSource string

var deletionPageTemplate = webpage.MustParse(deletionPageSource)

type pageStep string

const (
	stepEmail pageStep = "email"
	stepCode  pageStep = "code"
	stepDone  pageStep = "done"
)

type deletionPage struct {
	Language language.Code
	Text     pageText
	Step     pageStep
	Email    string
	Error    string
}

// RegisterDeletionPage adds the web page on which a user deletes an account without the app.
// It has no cookie and so needs no cross-site protection: the emailed code is the only credential.
func (service *Service) RegisterDeletionPage(router chi.Router) {
	router.Get(deletionPagePath, func(w http.ResponseWriter, r *http.Request) {
		deletionPageTemplate.Render(w, http.StatusOK, newDeletionPage(r))
	})
	router.Post(deletionPagePath, service.handleDeletionForm)
}

func (service *Service) handleDeletionForm(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), formTimeout)
	defer cancel()
	r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
	page := newDeletionPage(r)
	page.Email = r.PostFormValue("email")

	var err error
	nextStep := stepCode
	if r.PostForm.Has("code") {
		page.Step, nextStep = stepCode, stepDone
		err = service.deleteWithCode(ctx, page.Email, normalizeCode(r.PostFormValue("code")))
	} else {
		err = service.auth.RequestCode(ctx, page.Email, page.Language)
	}
	if err != nil {
		apiError := httpapi.ConvertError(ctx, err)
		page.Error = page.Text.describeError(apiError.Code)
		deletionPageTemplate.Render(w, apiError.GetStatus(), page)
		return
	}
	page.Step = nextStep
	deletionPageTemplate.Render(w, http.StatusOK, page)
}

// deleteWithCode succeeds without effect if the address has no account.
func (service *Service) deleteWithCode(ctx context.Context, emailText, code string) error {
	email, err := service.auth.ConsumeCode(ctx, emailText, code)
	if err != nil {
		return err
	}
	userID, err := service.queries.GetUserIDByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find user: %w", err)
	}
	return service.requestDeletion(ctx, userID)
}

// normalizeCode maps Bangla and Arabic digits to ASCII and drops every other character.
func normalizeCode(text string) string {
	return strings.Map(func(character rune) rune {
		if digit := language.NormalizeDigit(character); digit >= '0' && digit <= '9' {
			return digit
		}
		return -1
	}, text)
}

func newDeletionPage(r *http.Request) deletionPage {
	pageLanguage := webpage.SelectLanguage(r)
	return deletionPage{Language: pageLanguage, Text: pageTexts[pageLanguage], Step: stepEmail}
}
