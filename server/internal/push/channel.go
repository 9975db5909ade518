package push

import (
	"context"
	"errors"
	"time"
)

// messageLifetime is how long a provider keeps a message for a phone that is offline.
const messageLifetime = 24 * time.Hour

// Provider is the service that issued a device token.
type Provider string

// The providers. An iOS build that is signed for development gets its token from the APNs sandbox.
const (
	ProviderFCM         Provider = "fcm"
	ProviderAPNs        Provider = "apns"
	ProviderAPNsSandbox Provider = "apns_sandbox"
)

// ErrTokenRejected means that the provider will never deliver to the device token.
var ErrTokenRejected = errors.New("device token is not registered with the provider")

// Message is a notification in its recipient's language.
type Message struct {
	Title string
	Body  string
	// Route is the in-app path that a tap opens.
	Route string
	// CollapseID makes the message replace an earlier one with the same value. APNs allows 64 bytes.
	CollapseID string
}

// PushChannel delivers messages through one provider.
type PushChannel interface {
	// Send returns an error that wraps ErrTokenRejected if deviceToken is to be deleted.
	Send(ctx context.Context, deviceToken string, message Message) error
}

// Channels holds the channel of each configured provider. Push is off for any other.
type Channels map[Provider]PushChannel

// appData is what expo-notifications hands to the app as the notification's data.
type appData struct {
	Route string `json:"route"`
}
