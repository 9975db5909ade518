package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"golang.org/x/oauth2"

	"islamicallone/server/internal/platform/serviceaccount"
)

const (
	fcmScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID must equal the id in apps/mobile/src/adapters/alerts/channels.ts.
	androidChannelID = "push-v1"
)

// FCMConfig holds the credentials of Firebase Cloud Messaging.
type FCMConfig struct {
	// ServiceAccountJSON is the content of the file that the variable names.
	ServiceAccountJSON string `env:"FCM_SERVICE_ACCOUNT_FILE,file"`
}

type fcmFailure struct {
	Error struct {
		Status  string `json:"status"`
		Message string `json:"message"`
		Details []struct {
			ErrorCode string `json:"errorCode"`
		} `json:"details"`
	} `json:"error"`
}

// fcmChannel sends through the FCM HTTP v1 API.
type fcmChannel struct {
	client      *http.Client
	sendURL     string
	tokenSource oauth2.TokenSource
}

func newFCMChannel(config FCMConfig, baseURL string, client *http.Client) (*fcmChannel, error) {
	account, err := serviceaccount.ParseKey("FCM_SERVICE_ACCOUNT_FILE", config.ServiceAccountJSON)
	if err != nil {
		return nil, err
	}
	if account.ProjectID == "" {
		return nil, errors.New("FCM_SERVICE_ACCOUNT_FILE must have a project_id")
	}
	return &fcmChannel{
		client:      client,
		sendURL:     baseURL + "/v1/projects/" + url.PathEscape(account.ProjectID) + "/messages:send",
		tokenSource: account.NewTokenSource(fcmScope, client),
	}, nil
}

// Send implements PushChannel.
func (channel *fcmChannel) Send(ctx context.Context, deviceToken string, message Message) error {
	accessToken, err := channel.tokenSource.Token()
	if err != nil {
		return fmt.Errorf("get access token: %w", err)
	}
	payload, err := newFCMPayload(deviceToken, message)
	if err != nil {
		return err
	}
	var failure fcmFailure
	header := http.Header{"Authorization": {"Bearer " + accessToken.AccessToken}}
	status, err := postJSON(ctx, channel.client, channel.sendURL, header, payload, &failure)
	switch {
	case err != nil || status == http.StatusOK:
		return err
	case failure.isTokenRejection():
		return fmt.Errorf("%w: %s", ErrTokenRejected, failure.getCode())
	default:
		return fmt.Errorf("status %d, %s: %s", status, failure.getCode(), failure.Error.Message)
	}
}

func newFCMPayload(deviceToken string, message Message) (map[string]any, error) {
	encodedData, err := json.Marshal(appData{Route: message.Route})
	if err != nil {
		return nil, fmt.Errorf("encode data: %w", err)
	}
	return map[string]any{"message": map[string]any{
		"token":        deviceToken,
		"notification": map[string]string{"title": message.Title, "body": message.Body},
		// expo-notifications parses "body" as the data, and identifies a foreground notification by "tag".
		"data": map[string]string{"body": string(encodedData), "tag": message.CollapseID},
		"android": map[string]any{
			"priority":     "HIGH",
			"ttl":          fmt.Sprintf("%.0fs", messageLifetime.Seconds()),
			"notification": map[string]string{"channel_id": androidChannelID, "tag": message.CollapseID},
		},
	}}, nil
}

// getCode prefers FCM's own code to the general status, which is NOT_FOUND for a wrong project too.
func (failure fcmFailure) getCode() string {
	for _, detail := range failure.Error.Details {
		if detail.ErrorCode != "" {
			return detail.ErrorCode
		}
	}
	return failure.Error.Status
}

// isTokenRejection reads the message of INVALID_ARGUMENT, because that code also covers a bad payload.
func (failure fcmFailure) isTokenRejection() bool {
	code := failure.getCode()
	return code == "UNREGISTERED" || code == "INVALID_ARGUMENT" && strings.Contains(failure.Error.Message, "registration token")
}
