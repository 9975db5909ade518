package feed

import (
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/httpapi"
)

// The limits for each user.
const (
	postsPerHour    = 20
	commentsPerHour = 120
	editsPerHour    = 120
	reportsPerHour  = 30
	blocksPerHour   = 120
	likesPerMinute  = 120
)

type idInput struct {
	ID uuid.UUID `path:"id"`
}

// RegisterRoutes adds the members' and the operators' operations. A suspended member can still
// read, delete their own content and block.
func (service *Service) RegisterRoutes(api huma.API) {
	service.registerPostRoutes(api)
	service.registerCommentRoutes(api)
	service.registerSafetyRoutes(api)
	service.registerModerationRoutes(api)
}

func (service *Service) registerPostRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "listPosts", Method: http.MethodGet, Path: "/posts", Summary: "List posts, newest first",
	}, service.handleListPosts, service.auth.AllowGuest())
	httpapi.Register(api, huma.Operation{
		OperationID: "createPost", Method: http.MethodPost, Path: "/posts", DefaultStatus: http.StatusCreated, Summary: "Create a post",
	}, service.handleCreatePost, service.auth.RequireUser(), auth.LimitUserRate(postsPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "getPost", Method: http.MethodGet, Path: "/posts/{id}", Summary: "Get a post",
	}, service.handleGetPost, service.auth.AllowGuest())
	httpapi.Register(api, huma.Operation{
		OperationID: "editPost", Method: http.MethodPatch, Path: "/posts/{id}", Summary: "Change the text of the caller's post",
	}, service.handleEditPost, service.auth.RequireUser(), auth.LimitUserRate(editsPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "deletePost", Method: http.MethodDelete, Path: "/posts/{id}", Summary: "Delete the caller's post",
	}, service.handleDeletePost, service.auth.RequireSession())
	httpapi.Register(api, huma.Operation{
		OperationID: "setLike", Method: http.MethodPut, Path: "/posts/{id}/like", Summary: "Like a post, or withdraw the like",
	}, service.handleSetLike, service.auth.RequireUser(), auth.LimitUserRate(likesPerMinute, time.Minute))
}

func (service *Service) registerCommentRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "listComments", Method: http.MethodGet, Path: "/posts/{id}/comments", Summary: "List a post's comments, newest first",
	}, service.handleListComments, service.auth.AllowGuest())
	httpapi.Register(api, huma.Operation{
		OperationID: "createComment", Method: http.MethodPost, Path: "/posts/{id}/comments", DefaultStatus: http.StatusCreated, Summary: "Comment on a post",
	}, service.handleCreateComment, service.auth.RequireUser(), auth.LimitUserRate(commentsPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "editComment", Method: http.MethodPatch, Path: "/comments/{id}", Summary: "Change the caller's comment",
	}, service.handleEditComment, service.auth.RequireUser(), auth.LimitUserRate(editsPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "deleteComment", Method: http.MethodDelete, Path: "/comments/{id}", Summary: "Delete the caller's comment",
	}, service.handleDeleteComment, service.auth.RequireSession())
}

func (service *Service) registerSafetyRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "getCommunity", Method: http.MethodGet, Path: "/community", Summary: "Get the contact address and the caller's acceptance of the rules",
	}, service.handleGetCommunity, service.auth.AllowGuest())
	httpapi.Register(api, huma.Operation{
		OperationID: "acceptRules", Method: http.MethodPut, Path: "/community/rule-acceptance", Summary: "Accept the community rules",
	}, service.handleAcceptRules, service.auth.RequireUser())
	httpapi.Register(api, huma.Operation{
		OperationID: "createReport", Method: http.MethodPost, Path: "/reports", Summary: "Report a post, a comment or a user",
	}, service.handleCreateReport, service.auth.RequireUser(), auth.LimitUserRate(reportsPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "listBlocks", Method: http.MethodGet, Path: "/blocks", Summary: "List the users that the caller has blocked",
	}, service.handleListBlocks, service.auth.RequireSession())
	httpapi.Register(api, huma.Operation{
		OperationID: "blockUser", Method: http.MethodPut, Path: "/blocks/{id}", Summary: "Block a user",
	}, service.handleBlockUser, service.auth.RequireSession(), auth.LimitUserRate(blocksPerHour, time.Hour))
	httpapi.Register(api, huma.Operation{
		OperationID: "unblockUser", Method: http.MethodDelete, Path: "/blocks/{id}", Summary: "Unblock a user",
	}, service.handleUnblockUser, service.auth.RequireSession())
}

func (service *Service) registerModerationRoutes(api huma.API) {
	httpapi.Register(api, huma.Operation{
		OperationID: "listModerationQueue", Method: http.MethodGet, Path: "/admin/moderation/queue", Summary: "List what has open reports, oldest first",
	}, service.handleListQueue, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "getModerationSummary", Method: http.MethodGet, Path: "/admin/moderation/summary", Summary: "Count the open reports",
	}, service.handleGetQueueSummary, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "restoreReportTarget", Method: http.MethodPost, Path: "/admin/moderation/queue/{id}/restore", Summary: "Dismiss the reports and show the content",
	}, service.handleRestoreTarget, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "removeReportTarget", Method: http.MethodPost, Path: "/admin/moderation/queue/{id}/remove", Summary: "Remove the content, or clear a user's name and avatar",
	}, service.handleRemoveTarget, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "listSuspensions", Method: http.MethodGet, Path: "/admin/suspensions", Summary: "List suspended users, newest first",
	}, service.handleListSuspensions, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "suspendUser", Method: http.MethodPut, Path: "/admin/suspensions/{id}", Summary: "Suspend a user",
	}, service.handleSuspendUser, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "liftSuspension", Method: http.MethodDelete, Path: "/admin/suspensions/{id}", Summary: "Lift a user's suspension",
	}, service.handleLiftSuspension, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "listBlockedWords", Method: http.MethodGet, Path: "/admin/blocked-words", Summary: "List the blocked words",
	}, service.handleListBlockedWords, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "addBlockedWord", Method: http.MethodPost, Path: "/admin/blocked-words", DefaultStatus: http.StatusCreated, Summary: "Block a word or a phrase",
	}, service.handleAddBlockedWord, service.auth.RequireOperator())
	httpapi.Register(api, huma.Operation{
		OperationID: "deleteBlockedWord", Method: http.MethodDelete, Path: "/admin/blocked-words/{id}", Summary: "Unblock a word",
	}, service.handleDeleteBlockedWord, service.auth.RequireOperator())
}
