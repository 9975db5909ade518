package feed

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

// operatorURLPrefix turns the URL of an upload into the one that serves it to an operator while it is hidden.
const operatorURLPrefix = "/admin"

// Member is a user as an operator sees them.
type Member struct {
	Author
	Email       string `json:"email"`
	IsSuspended bool   `json:"isSuspended"`
}

// Report is an open report. It does not name its reporter.
type Report struct {
	Reason       string    `json:"reason"       enum:"spam,harassment,hate,violence,sexual,misinformation,other"`
	ReportedText string    `json:"reportedText" doc:"The text at the time of the report."`
	CreatedAt    time.Time `json:"createdAt"`
}

// QueueItem is a target that has open reports.
type QueueItem struct {
	TargetID        uuid.UUID  `json:"targetId"`
	TargetType      string     `json:"targetType"       enum:"post,comment,user"`
	PostID          *uuid.UUID `json:"postId,omitempty"`
	Author          Member     `json:"author"`
	Text            string     `json:"text"             doc:"The current text; for a user, the display name."`
	Status          string     `json:"status"           enum:"visible,hidden"`
	MediaType       string     `json:"mediaType"        enum:"none,image,video"`
	Media           []Media    `json:"media"            doc:"These URLs require an operator, and also serve the media of a hidden post."`
	Reports         []Report   `json:"reports"`
	FirstReportedAt time.Time  `json:"firstReportedAt"`
}

// QueueSummary counts what awaits a review.
type QueueSummary struct {
	ReportCount int64 `json:"reportCount"`
	TargetCount int64 `json:"targetCount" doc:"The number of items in the queue."`
}

func (service *Service) handleListQueue(ctx context.Context, input *httpapi.PageQuery) (*httpapi.Response[httpapi.Page[QueueItem]], error) {
	cursor, err := httpapi.DecodeCursor(*input, httpapi.TimeKey{})
	if err != nil {
		return nil, err
	}
	rows, err := service.queries.ListQueue(ctx, queries.ListQueueParams{CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: input.RowLimit()})
	if err != nil {
		return nil, fmt.Errorf("list moderation queue: %w", err)
	}
	items := make([]QueueItem, len(rows))
	for index, row := range rows {
		if items[index], err = newQueueItem(row); err != nil {
			return nil, err
		}
	}
	return respondWith(httpapi.NewPage(*input, items, func(item QueueItem) httpapi.TimeKey {
		return httpapi.TimeKey{Time: item.FirstReportedAt, ID: item.TargetID}
	}))
}

func newQueueItem(row queries.ListQueueRow) (QueueItem, error) {
	media, err := decodeMedia(row.Media)
	if err != nil {
		return QueueItem{}, err
	}
	for index := range media {
		media[index].URL = operatorURLPrefix + media[index].URL
	}
	var reports []Report
	if err := json.Unmarshal(row.Reports, &reports); err != nil {
		return QueueItem{}, fmt.Errorf("decode reports: %w", err)
	}
	author := Author{ID: row.AuthorID, DisplayName: row.DisplayName, AvatarURL: row.AvatarUrl}
	return QueueItem{
		TargetID:        row.TargetID,
		TargetType:      row.TargetType,
		PostID:          row.PostID,
		Author:          Member{Author: author, Email: row.Email, IsSuspended: row.IsSuspended},
		Text:            row.Text,
		Status:          row.Status,
		MediaType:       row.MediaType,
		Media:           media,
		Reports:         reports,
		FirstReportedAt: row.FirstReportedAt.UTC(),
	}, nil
}

func (service *Service) handleGetQueueSummary(ctx context.Context, _ *struct{}) (*httpapi.Response[QueueSummary], error) {
	row, err := service.queries.CountOpenReports(ctx)
	return respondWith(QueueSummary(row), err)
}
