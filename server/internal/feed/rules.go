package feed

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/feed/queries"
	"islamicallone/server/internal/platform/httpapi"
)

var errRulesNotAccepted = httpapi.NewError(http.StatusForbidden, "rules_not_accepted", "caller must accept the community rules first")

// Community holds the moderators' address and the caller's acceptance of the rules.
type Community struct {
	ContactEmail     string `json:"contactEmail"`
	HasAcceptedRules bool   `json:"hasAcceptedRules"`
}

func (service *Service) handleGetCommunity(ctx context.Context, _ *struct{}) (*httpapi.Response[Community], error) {
	hasAcceptedRules, err := service.queries.HasAcceptedRules(ctx, getViewerID(ctx))
	return respondWith(Community{ContactEmail: service.contactEmail, HasAcceptedRules: hasAcceptedRules}, err)
}

func (service *Service) handleAcceptRules(ctx context.Context, _ *struct{}) (*struct{}, error) {
	return nil, service.AcceptRules(ctx, auth.GetUser(ctx).ID)
}

// AcceptRules records the time at which the user first accepted the community rules.
func (service *Service) AcceptRules(ctx context.Context, userID uuid.UUID) error {
	return service.queries.InsertRuleAcceptance(ctx, queries.InsertRuleAcceptanceParams{UserID: userID, CreatedAt: service.now()})
}

func (service *Service) checkPublishable(ctx context.Context, authorID uuid.UUID, text string) error {
	hasAcceptedRules, err := service.queries.HasAcceptedRules(ctx, authorID)
	if err != nil {
		return fmt.Errorf("load rule acceptance: %w", err)
	}
	if !hasAcceptedRules {
		return errRulesNotAccepted
	}
	return checkBlockedWords(ctx, service.queries, text)
}
