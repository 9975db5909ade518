package dev

import (
	"context"

	"islamicallone/server/internal/app"
	"islamicallone/server/internal/auth"
	"islamicallone/server/internal/platform/language"
)

// The addresses of the demo accounts.
const (
	MemberEmail   = "member@example.com"
	OperatorEmail = "operator@example.com"
)

func seedAccounts(ctx context.Context, application *app.App) error {
	if _, err := ensureDemoUser(ctx, application, MemberEmail, "Demo Member"); err != nil {
		return err
	}
	if _, err := ensureDemoUser(ctx, application, OperatorEmail, "Demo Operator"); err != nil {
		return err
	}
	_, err := application.Auth.EnsureOperator(ctx, OperatorEmail)
	return err
}

// ensureDemoUser returns the user with the address and the name, after creating it if there is none.
func ensureDemoUser(ctx context.Context, application *app.App, email, displayName string) (auth.User, error) {
	user, err := application.Auth.EnsureUser(ctx, email, language.English)
	if err != nil {
		return auth.User{}, err
	}
	return application.Auth.UpdateProfile(ctx, user.ID, auth.ProfileChange{DisplayName: &displayName})
}
