package feed

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"

	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

var (
	errBlockedWord = httpapi.NewError(http.StatusBadRequest, "blocked_word", "body.text contains a blocked word")
	errEmptyWord   = httpapi.NewBadRequestError("body.word must contain a letter or a digit")
)

// BlockedWord is a word or a phrase that no post or comment may contain.
type BlockedWord struct {
	ID   uuid.UUID `json:"id"`
	Word string    `json:"word"`
}

// normalizeWords returns the words of text in lower case, separated by single spaces, without
// invisible characters, Arabic vowel marks and tatweel. Other marks stay, because they distinguish
// words in Bangla and Turkish.
func normalizeWords(text string) string {
	const tatweel, firstArabicVowelMark, lastArabicVowelMark = '\u0640', '\u064B', '\u065F'
	normalized := strings.Map(func(character rune) rune {
		isVowelMark := character >= firstArabicVowelMark && character <= lastArabicVowelMark
		switch {
		case isVowelMark, character == tatweel, unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			return -1
		case unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFKC.String(text))
	return strings.Join(strings.Fields(normalized), " ")
}

func checkBlockedWords(ctx context.Context, source *queries.Queries, text string) error {
	isBlocked, err := source.ContainsBlockedWord(ctx, normalizeWords(text))
	if err != nil {
		return fmt.Errorf("match blocked words: %w", err)
	}
	if isBlocked {
		return errBlockedWord
	}
	return nil
}

func (service *Service) handleListBlockedWords(ctx context.Context, input *httpapi.PageQuery) (*httpapi.Response[httpapi.Page[BlockedWord]], error) {
	cursorWord, err := httpapi.DecodeCursor(*input, "")
	if err != nil {
		return nil, err
	}
	rows, err := service.queries.ListBlockedWords(ctx, queries.ListBlockedWordsParams{CursorWord: cursorWord, RowLimit: input.RowLimit()})
	if err != nil {
		return nil, fmt.Errorf("list blocked words: %w", err)
	}
	words := make([]BlockedWord, len(rows))
	for index, row := range rows {
		words[index] = BlockedWord{ID: row.ID, Word: row.Word}
	}
	return respondWith(httpapi.NewPage(*input, words, func(word BlockedWord) string { return normalizeWords(word.Word) }))
}

type addBlockedWordInput struct {
	Body struct {
		Word string `json:"word" maxLength:"100"`
	}
}

func (service *Service) handleAddBlockedWord(ctx context.Context, input *addBlockedWordInput) (*httpapi.Response[BlockedWord], error) {
	word := strings.TrimSpace(input.Body.Word)
	normalizedWord := normalizeWords(word)
	if normalizedWord == "" {
		return nil, errEmptyWord
	}
	wordID, err := service.queries.UpsertBlockedWord(ctx, queries.UpsertBlockedWordParams{Word: word, NormalizedWord: normalizedWord})
	return respondWith(BlockedWord{ID: wordID, Word: word}, err)
}

// handleDeleteBlockedWord responds with the word, so that the audit log can name it.
func (service *Service) handleDeleteBlockedWord(ctx context.Context, input *idInput) (*httpapi.Response[BlockedWord], error) {
	word, err := service.queries.DeleteBlockedWord(ctx, input.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, httpapi.NewNotFoundError("blocked word")
	}
	return respondWith(BlockedWord{ID: input.ID, Word: word}, err)
}
