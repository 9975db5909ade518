package push

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

// APNsConfig holds the credentials of the Apple Push Notification service.
type APNsConfig struct {
	// PrivateKeyPEM is the content of the .p8 file that the variable names.
	PrivateKeyPEM string `env:"APNS_KEY_FILE,file"`
	KeyID         string `env:"APNS_KEY_ID"`
	TeamID        string `env:"APNS_TEAM_ID"`
	// Topic is the app's bundle identifier.
	Topic string `env:"APNS_TOPIC"`
}

type apnsFailure struct {
	Reason string `json:"reason"`
}

// apnsChannel sends through one environment of APNs.
type apnsChannel struct {
	client  *http.Client
	baseURL string
	topic   string
	signer  *apnsSigner
	now     func() time.Time
}

// Send implements PushChannel.
func (channel *apnsChannel) Send(ctx context.Context, deviceToken string, message Message) error {
	providerToken, err := channel.signer.getToken()
	if err != nil {
		return err
	}
	header := http.Header{
		"Authorization":    {"bearer " + providerToken},
		"Apns-Topic":       {channel.topic},
		"Apns-Push-Type":   {"alert"},
		"Apns-Priority":    {"10"}, // Deliver immediately.
		"Apns-Expiration":  {strconv.FormatInt(channel.now().Add(messageLifetime).Unix(), 10)},
		"Apns-Collapse-Id": {message.CollapseID},
	}
	payload := map[string]any{
		"aps": map[string]any{
			"alert":     map[string]string{"title": message.Title, "body": message.Body},
			"sound":     "default",
			"thread-id": message.Route,
		},
		// expo-notifications reads "body" as the data.
		"body": appData{Route: message.Route},
	}
	var failure apnsFailure
	status, err := postJSON(ctx, channel.client, channel.baseURL+"/3/device/"+url.PathEscape(deviceToken), header, payload, &failure)
	switch {
	case err != nil || status == http.StatusOK:
		return err
	// The app reports its token's environment, so BadDeviceToken does not mean that the other one would accept it.
	case status == http.StatusGone || failure.Reason == "BadDeviceToken":
		return fmt.Errorf("%w: %s", ErrTokenRejected, failure.Reason)
	default:
		return fmt.Errorf("status %d, %s", status, failure.Reason)
	}
}
