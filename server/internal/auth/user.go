package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"islamicallone/server/internal/auth/queries"
	"islamicallone/server/internal/platform/httpapi"
	"islamicallone/server/internal/platform/language"
)

// Role decides which routes a user may call.
type Role string

// The roles.
const (
	RoleMember   Role = "member"
	RoleOperator Role = "operator"
)

// ErrUserNotFound means that the user does not exist or has requested deletion.
var ErrUserNotFound = httpapi.NewNotFoundError("user")

// User is an account as its owner sees it. It holds the email address, so never show it to another user.
type User struct {
	ID          uuid.UUID     `json:"id"`
	Email       string        `json:"email"`
	DisplayName string        `json:"displayName"         doc:"Empty until the user chooses one."`
	AvatarURL   *string       `json:"avatarUrl,omitempty"`
	Language    language.Code `json:"language"`
	Role        Role          `json:"role"                enum:"member,operator"`
	IsSuspended bool          `json:"isSuspended"`
	CreatedAt   time.Time     `json:"createdAt"`
}

// ProfileChange holds the fields to change. A nil field stays as it is.
type ProfileChange struct {
	DisplayName *string        `json:"displayName,omitempty" maxLength:"50"`
	Language    *language.Code `json:"language,omitempty"`
}

// DeletionRequest identifies a user whose data is to be erased.
type DeletionRequest struct {
	UserID      uuid.UUID
	RequestedAt time.Time
}

// ErrErasureDeferred is what a feature's DeleteUserData returns while it still needs the user,
// such as for an order in transit. The erasure is tried again every hour.
var ErrErasureDeferred = errors.New("erasure of the user is deferred")

// LoadUser returns the user, or ErrUserNotFound.
func (service *Service) LoadUser(ctx context.Context, userID uuid.UUID) (User, error) {
	row, err := service.queries.GetUser(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("load user: %w", err)
	}
	return newUser(row.User, row.IsSuspended), nil
}

// EnsureUser returns the user with the address, after creating it with userLanguage if there is none.
func (service *Service) EnsureUser(ctx context.Context, emailText string, userLanguage language.Code) (User, error) {
	email, err := NormalizeEmail(emailText)
	if err != nil {
		return User{}, err
	}
	userID, err := service.queries.UpsertUser(ctx, queries.UpsertUserParams{
		Email: email, EmailHash: service.hashEmail(email), Language: string(userLanguage), Now: service.now(),
	})
	if err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	return service.LoadUser(ctx, userID)
}

// EnsureOperator gives the operator role to the user with the address, after creating it if there is none.
func (service *Service) EnsureOperator(ctx context.Context, email string) (User, error) {
	user, err := service.EnsureUser(ctx, email, language.English)
	if err != nil {
		return User{}, err
	}
	if err := service.queries.UpdateRole(ctx, queries.UpdateRoleParams{ID: user.ID, Role: string(RoleOperator)}); err != nil {
		return User{}, fmt.Errorf("update role: %w", err)
	}
	return service.LoadUser(ctx, user.ID)
}

// UpdateProfile applies change and returns the user.
func (service *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, change ProfileChange) (User, error) {
	params := queries.UpdateProfileParams{ID: userID, Language: (*string)(change.Language)}
	if change.DisplayName != nil {
		displayName, err := normalizeDisplayName(*change.DisplayName)
		if err != nil {
			return User{}, err
		}
		params.DisplayName = &displayName
	}
	if err := service.queries.UpdateProfile(ctx, params); err != nil {
		return User{}, fmt.Errorf("update profile: %w", err)
	}
	return service.LoadUser(ctx, userID)
}

// SetAvatarURL sets the avatar inside tx. A nil avatarURL removes it.
func (service *Service) SetAvatarURL(ctx context.Context, tx pgx.Tx, userID uuid.UUID, avatarURL *string) error {
	return queries.New(tx).UpdateAvatarURL(ctx, queries.UpdateAvatarURLParams{ID: userID, AvatarUrl: avatarURL})
}

// SuspendUser suspends the user's address inside tx. A new account with that address is suspended too.
func (service *Service) SuspendUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	rowCount, err := queries.New(tx).InsertSuspension(ctx, queries.InsertSuspensionParams{UserID: userID, Now: service.now()})
	if err != nil {
		return fmt.Errorf("suspend user: %w", err)
	}
	if rowCount == 0 {
		return ErrUserNotFound
	}
	return nil
}

// LiftSuspension undoes SuspendUser inside tx.
func (service *Service) LiftSuspension(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	return queries.New(tx).DeleteSuspension(ctx, userID)
}

func newUser(row queries.User, isSuspended bool) User {
	return User{
		ID:          row.ID,
		Email:       row.Email,
		DisplayName: row.DisplayName,
		AvatarURL:   row.AvatarUrl,
		Language:    language.Code(row.Language),
		Role:        Role(row.Role),
		IsSuspended: isSuspended,
		CreatedAt:   row.CreatedAt.UTC(),
	}
}
