package feed_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"islamicallone/server/internal/apptest"
	"islamicallone/server/internal/feed"
)

func addBlockedWord(operator *apptest.Client, word string) feed.BlockedWord {
	return apptest.Decode[feed.BlockedWord](operator.Post("/admin/blocked-words", apptest.JSON{"word": word}), http.StatusCreated)
}

func TestBlockedWordsMatchWholeWordsInAnyForm(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, operator := joinCommunity(server), server.SignInOperator()
	for _, word := range []string{"Bet", "easy money", "قمار", "জুয়া", "iddia"} {
		addBlockedWord(operator, word)
	}

	for text, isBlocked := range map[string]bool{
		"Place a BET!":       true,
		"b\u200Bet":          true,
		"ｂｅｔ":                true,
		"easy\n  money":      true,
		"قِمَـار":            true,
		"জু\u09DFা খেলুন":    true,
		"İDDİA":              true,
		"a better alphabet":  false,
		"easy, but no money": false,
	} {
		response := author.Post("/posts", newSubmission(text))
		assert.Equal(t, isBlocked, strings.Contains(string(response.Body), `"blocked_word"`), "text: %q", text)
	}
}

func TestBlockedWordsApplyToCommentsAndEdits(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := joinCommunity(server)
	post := createPost(author, "text")
	comment := createComment(author, post, "comment")
	addBlockedWord(server.SignInOperator(), "bet")

	for _, response := range []apptest.Response{
		author.Post(formatPostPath(post)+"/comments", newSubmission("bet")),
		author.Patch(formatPostPath(post), apptest.JSON{"text": "bet"}),
		author.Patch(formatCommentPath(comment), apptest.JSON{"text": "bet"}),
	} {
		response.RequireError(http.StatusBadRequest, "blocked_word")
	}
}

func TestAddingWordTwiceListsItOnce(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()
	firstWord := addBlockedWord(operator, "bet")

	addBlockedWord(operator, "BET")

	assert.Contains(t, getPage[feed.BlockedWord](operator, "/admin/blocked-words").Items, feed.BlockedWord{ID: firstWord.ID, Word: "BET"})
}

func TestDeletedWordIsAllowed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	operator := server.SignInOperator()
	word := addBlockedWord(operator, "bet")

	operator.Delete("/admin/blocked-words/" + word.ID.String()).RequireStatus(http.StatusOK)

	joinCommunity(server).Post("/posts", newSubmission("bet")).RequireStatus(http.StatusCreated)
}

func TestWordWithoutLettersIsRefused(t *testing.T) {
	t.Parallel()
	operator := apptest.NewServer(t).SignInOperator()

	operator.Post("/admin/blocked-words", apptest.JSON{"word": " * "}).RequireError(http.StatusBadRequest, "invalid_request")
}
