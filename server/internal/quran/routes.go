package quran

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/platform/httpapi"
)

// translationDownloadsPerMinute is for each IP address. Each download compresses up to 3 MB.
const translationDownloadsPerMinute = 60

var errTranslationNotFound = httpapi.NewNotFoundError("translation")

// Reciter has recordings of at least one complete surah.
type Reciter struct {
	ID         string  `json:"id"`
	Name       string  `json:"name"`
	ArabicName string  `json:"arabicName" doc:"May be empty."`
	IsPremium  bool    `json:"isPremium"`
	Surahs     []int32 `json:"surahs"     doc:"The surahs of which every ayah is recorded."`
}

// TranslationSummary describes a translation without its text.
type TranslationSummary struct {
	ID        string `json:"id"`
	Language  string `json:"language" doc:"ISO 639 code."`
	Title     string `json:"title"`
	Credit    string `json:"credit"`
	Version   string `json:"version"`
	SizeBytes int32  `json:"sizeBytes" doc:"Uncompressed size of the text and footnotes."`
}

// Translation has one text and one footnote string for each ayah, from 1:1 to 114:6.
type Translation struct {
	TranslationSummary
	Texts     []string `json:"texts"`
	Footnotes []string `json:"footnotes"`
}

type getTranslationInput struct {
	ID string `path:"id"`
}

// RegisterRoutes adds the JSON operations to api, and the audio files to router.
func (service *Service) RegisterRoutes(api huma.API, router chi.Router) {
	httpapi.Register(api, huma.Operation{
		OperationID: "listReciters", Method: http.MethodGet, Path: "/reciters", Summary: "List the reciters, free ones first",
	}, service.handleListReciters)
	httpapi.Register(api, huma.Operation{
		OperationID: "listTranslations", Method: http.MethodGet, Path: "/translations", Summary: "List the Quran translations",
	}, service.handleListTranslations)
	httpapi.Register(api, huma.Operation{
		OperationID: "getTranslation", Method: http.MethodGet, Path: "/translations/{id}", Summary: "Download a whole translation",
		Middlewares: huma.Middlewares{httpapi.CompressResponse},
	}, service.handleGetTranslation, httpapi.LimitRate(translationDownloadsPerMinute, time.Minute, httpapi.GetClientIP))

	router.Get("/audio/{reciter}/{fileName}", service.handleGetAudio)
	router.Head("/audio/{reciter}/{fileName}", service.handleGetAudio)
}

func (service *Service) handleListReciters(ctx context.Context, _ *struct{}) (*httpapi.Response[[]Reciter], error) {
	rows, err := service.queries.ListReciters(ctx)
	if err != nil {
		return nil, fmt.Errorf("list reciters: %w", err)
	}
	reciters := make([]Reciter, len(rows))
	for index, row := range rows {
		reciters[index] = Reciter(row)
	}
	return httpapi.Respond(reciters), nil
}

func (service *Service) handleListTranslations(ctx context.Context, _ *struct{}) (*httpapi.Response[[]TranslationSummary], error) {
	rows, err := service.queries.ListTranslations(ctx)
	if err != nil {
		return nil, fmt.Errorf("list translations: %w", err)
	}
	summaries := make([]TranslationSummary, len(rows))
	for index, row := range rows {
		summaries[index] = TranslationSummary(row)
	}
	return httpapi.Respond(summaries), nil
}

func (service *Service) handleGetTranslation(ctx context.Context, input *getTranslationInput) (*httpapi.Response[Translation], error) {
	if !idPattern.MatchString(input.ID) {
		return nil, errTranslationNotFound
	}
	row, err := service.queries.GetTranslation(ctx, input.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, errTranslationNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read translation %q: %w", input.ID, err)
	}
	return httpapi.Respond(Translation{
		TranslationSummary: TranslationSummary{
			ID: row.ID, Language: row.Language, Title: row.Title, Credit: row.Credit, Version: row.Version, SizeBytes: row.SizeBytes,
		},
		Texts:     row.Texts,
		Footnotes: row.Footnotes,
	}), nil
}
