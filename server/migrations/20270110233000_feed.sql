-- +goose Up
CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    idempotency_key uuid NOT NULL,
    text text NOT NULL CHECK (char_length(text) <= 2000),
    media_type text NOT NULL CHECK (media_type IN ('none', 'image', 'video')),
    -- Triggers maintain both counts, so that cascading deletes correct them too.
    like_count integer NOT NULL DEFAULT 0,
    comment_count integer NOT NULL DEFAULT 0,
    status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'removed')),
    -- The report reasons that the author of a hidden or removed post is shown.
    hidden_reasons text[] NOT NULL DEFAULT '{}',
    is_edited boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (author_id, idempotency_key)
);
CREATE INDEX posts_feed_index ON posts (created_at, id);
CREATE INDEX posts_video_feed_index ON posts (created_at, id) WHERE media_type = 'video';

-- Members' uploads. One that is neither attached to a post nor an avatar is not served, and is swept.
CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('image', 'video')),
    url text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    duration_ms integer NOT NULL,
    byte_size bigint NOT NULL,
    post_id uuid REFERENCES posts ON DELETE SET NULL,
    position integer NOT NULL DEFAULT 0,
    is_avatar boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_owner_id_index ON media (owner_id);
CREATE INDEX media_post_id_index ON media (post_id, position) WHERE post_id IS NOT NULL;
CREATE INDEX media_unused_index ON media (created_at) WHERE post_id IS NULL AND NOT is_avatar;

CREATE TABLE post_likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX post_likes_user_id_index ON post_likes (user_id);

CREATE TABLE comments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    idempotency_key uuid NOT NULL,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'removed')),
    hidden_reasons text[] NOT NULL DEFAULT '{}',
    is_edited boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (author_id, idempotency_key)
);
CREATE INDEX comments_post_index ON comments (post_id, created_at, id);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The id of a post, of a comment, or of a user whose name or avatar is reported.
    target_id uuid NOT NULL,
    target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'user')),
    -- These three delete the report with its target. post_id is also set for a comment.
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    post_id uuid REFERENCES posts ON DELETE CASCADE,
    comment_id uuid REFERENCES comments ON DELETE CASCADE,
    -- A report outlives its reporter, or hidden content would leave the queue without a review.
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason text NOT NULL,
    -- The text at the time of the report, which the author can edit afterwards.
    reported_text text NOT NULL,
    is_dismissed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (target_id, reporter_id)
);
CREATE INDEX reports_open_index ON reports (target_id) WHERE NOT is_dismissed;
CREATE INDEX reports_author_id_index ON reports (author_id);
CREATE INDEX reports_post_id_index ON reports (post_id);
CREATE INDEX reports_comment_id_index ON reports (comment_id);
CREATE INDEX reports_reporter_id_index ON reports (reporter_id);

CREATE TABLE user_blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX user_blocks_blocked_id_index ON user_blocks (blocked_id);

CREATE TABLE rule_acceptances (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

CREATE TABLE blocked_words (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    word text NOT NULL,
    -- The result of normalizeWords in internal/feed.
    normalized_word text NOT NULL UNIQUE
);
-- A starting list of obscenities that have no innocent meaning. The operator maintains it.
INSERT INTO blocked_words (word, normalized_word)
SELECT word, word
FROM unnest(ARRAY['fuck', 'fucking', 'motherfucker', 'cunt', 'orospu', 'siktir', 'খানকি', 'মাদারচোদ', 'شرموطة', 'كسمك']) AS word;

-- The posts of accounts that have not requested deletion, with their authors and media.
CREATE VIEW post_details AS
SELECT posts.id, posts.author_id, users.display_name, users.avatar_url, posts.text, posts.media_type,
    posts.like_count, posts.comment_count, posts.status, posts.hidden_reasons, posts.is_edited, posts.created_at,
    (CASE WHEN posts.media_type <> 'none' THEN (
        SELECT json_agg(json_build_object(
            'id', media.id, 'url', media.url, 'width', media.width, 'height', media.height, 'durationMs', media.duration_ms
        ) ORDER BY media.position)
        FROM media WHERE media.post_id = posts.id
    ) END)::json AS media
FROM posts
JOIN users ON users.id = posts.author_id
WHERE users.deletion_requested_at IS NULL;

CREATE VIEW comment_details AS
SELECT comments.id, comments.post_id, comments.author_id, users.display_name, users.avatar_url, comments.text,
    comments.status, comments.hidden_reasons, comments.is_edited, comments.created_at
FROM comments
JOIN users ON users.id = comments.author_id
WHERE users.deletion_requested_at IS NULL;

-- +goose StatementBegin
CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
    ELSE
        UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER post_likes_count_trigger AFTER INSERT OR DELETE ON post_likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();

-- +goose StatementBegin
CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.status = 'visible' THEN
        UPDATE posts SET comment_count = comment_count - 1 WHERE id = OLD.post_id;
    END IF;
    IF NEW.status = 'visible' THEN
        UPDATE posts SET comment_count = comment_count + 1 WHERE id = NEW.post_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER comments_count_trigger AFTER INSERT OR DELETE OR UPDATE OF status ON comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count();

-- +goose Down
DROP VIEW comment_details, post_details;
DROP TABLE blocked_words, rule_acceptances, user_blocks, reports, comments, post_likes, media, posts;
DROP FUNCTION update_comment_count, update_like_count;
