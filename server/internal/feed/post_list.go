package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

type listPostsInput struct {
	httpapi.PageQuery
	Filter string `query:"filter" enum:"all,videos" default:"all"`
}

func (service *Service) handleListPosts(ctx context.Context, input *listPostsInput) (*httpapi.Response[httpapi.Page[Post]], error) {
	cursor, err := httpapi.DecodeCursor(input.PageQuery, httpapi.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := service.listPostRows(ctx, input.Filter, queries.ListPostsParams{
		ViewerID: getViewerID(ctx), CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: input.RowLimit(),
	})
	if err != nil {
		return nil, fmt.Errorf("list posts: %w", err)
	}
	posts := make([]Post, len(rows))
	for index, row := range rows {
		if posts[index], err = newPost(row.PostDetail, row.IsLiked); err != nil {
			return nil, err
		}
	}
	return respondWith(httpapi.NewPage(input.PageQuery, posts, func(post Post) httpapi.TimeKey {
		return httpapi.TimeKey{Time: post.CreatedAt, ID: post.ID}
	}))
}

func (service *Service) listPostRows(ctx context.Context, filter string, params queries.ListPostsParams) ([]queries.ListPostsRow, error) {
	if filter == "all" {
		return service.queries.ListPosts(ctx, params)
	}
	videoRows, err := service.queries.ListVideoPosts(ctx, queries.ListVideoPostsParams(params))
	rows := make([]queries.ListPostsRow, len(videoRows))
	for index, row := range videoRows {
		rows[index] = queries.ListPostsRow(row)
	}
	return rows, err
}

func (service *Service) handleGetPost(ctx context.Context, input *idInput) (*httpapi.Response[Post], error) {
	return respondWith(service.loadPost(ctx, getViewerID(ctx), input.ID))
}

func (service *Service) loadPost(ctx context.Context, viewerID, postID uuid.UUID) (Post, error) {
	row, err := service.queries.GetPost(ctx, queries.GetPostParams{ID: postID, ViewerID: viewerID})
	if err != nil {
		return Post{}, convertLookupError(err, targetPost)
	}
	return newPost(row.PostDetail, row.IsLiked)
}
