-- name: ContainsBlockedWord :one
-- normalized_text is words separated by single spaces, so the padding makes this a match of whole words.
SELECT EXISTS (
    SELECT 1 FROM blocked_words WHERE strpos(' ' || @normalized_text::text || ' ', ' ' || normalized_word || ' ') > 0
);

-- name: ListBlockedWords :many
SELECT id, word, normalized_word FROM blocked_words
WHERE normalized_word > @cursor_word
ORDER BY normalized_word
LIMIT @row_limit;

-- name: UpsertBlockedWord :one
INSERT INTO blocked_words (word, normalized_word) VALUES (@word, @normalized_word)
ON CONFLICT (normalized_word) DO UPDATE SET word = excluded.word
RETURNING id;

-- name: DeleteBlockedWord :one
DELETE FROM blocked_words WHERE id = @id RETURNING word;
