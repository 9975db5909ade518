package media

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/media/mediafile"
	"islamicallone/server/internal/media/queries"
)

const kindImage, kindVideo = "image", "video"

// Upload is a member's stored file.
type Upload struct {
	ID   uuid.UUID `json:"id"`
	Kind string    `json:"kind" enum:"image,video"`
	URL  string    `json:"url"  doc:"Relative to the API's address. Served once a post or the profile uses the file."`
}

// SaveUpload stores a member's image or video under posts/{userID}/{id}, without its metadata.
func (service *Service) SaveUpload(ctx context.Context, userID uuid.UUID, content io.Reader) (Upload, error) {
	// This check avoids the transfer if the quota is already used up. insertUpload checks the real size.
	if err := service.checkQuota(ctx, service.queries, userID, 1); err != nil {
		return Upload{}, err
	}
	kind, received, err := service.receiveUpload(ctx, content)
	if err != nil {
		return Upload{}, err
	}
	defer received.discard()

	mediaID := uuid.New()
	key := formatUploadKey(userID, mediaID)
	upload := Upload{ID: mediaID, Kind: kind, URL: formatURL(key)}
	// The row precedes the files, because the sweep finds files through their rows.
	if err := service.insertUpload(ctx, userID, upload, received); err != nil {
		return Upload{}, err
	}
	return upload, service.commitMedia(received, key)
}

func (service *Service) receiveUpload(ctx context.Context, content io.Reader) (string, receivedMedia, error) {
	format, content, err := peekFormat(content)
	switch {
	case err != nil:
		return "", receivedMedia{}, err
	case format.IsImage():
		received, err := service.receiveImage(ctx, content)
		return kindImage, received, err
	case format == mediafile.FormatMP4:
		received, err := service.receiveMP4(content, maxVideoBytes, true)
		return kindVideo, received, err
	default:
		return "", receivedMedia{}, newUnsupportedError("body must be a JPEG, PNG, WebP, MP4 or QuickTime file")
	}
}

func (service *Service) insertUpload(ctx context.Context, userID uuid.UUID, upload Upload, received receivedMedia) error {
	return pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		txQueries := queries.New(tx)
		if err := lockUser(ctx, txQueries, userID); err != nil {
			return err
		}
		if err := service.checkQuota(ctx, txQueries, userID, received.countBytes()); err != nil {
			return err
		}
		return txQueries.InsertMedia(ctx, queries.InsertMediaParams{
			ID:         upload.ID,
			OwnerID:    userID,
			Kind:       upload.Kind,
			Url:        upload.URL,
			Width:      int32(received.size.X),
			Height:     int32(received.size.Y),
			DurationMs: int32(received.durationMs),
			ByteSize:   received.countBytes(),
			CreatedAt:  service.now(),
		})
	})
}

func (service *Service) checkQuota(ctx context.Context, source *queries.Queries, userID uuid.UUID, addedBytes int64) error {
	usedBytes, err := source.SumUsedBytes(ctx, queries.SumUsedBytesParams{OwnerID: userID, UnusedBefore: service.now().Add(-unusedLifetime)})
	if err != nil {
		return fmt.Errorf("sum used bytes: %w", err)
	}
	if usedBytes+addedBytes > service.userQuotaBytes {
		return errQuotaExceeded
	}
	return nil
}

// lockUser serializes the changes to a user's media.
func lockUser(ctx context.Context, txQueries *queries.Queries, userID uuid.UUID) error {
	_, err := txQueries.LockActiveUser(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return auth.ErrUserNotFound
	}
	return err
}
