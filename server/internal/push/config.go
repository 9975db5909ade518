package push

import (
	"fmt"
	"net/http"
	"time"
)

const requestTimeout = 10 * time.Second

// Config holds the providers' credentials. A provider whose settings are all empty is off.
type Config struct {
	FCM  FCMConfig
	APNs APNsConfig
}

// Endpoints says where the providers are, and how to connect to them.
type Endpoints struct {
	FCMURL         string
	APNsURL        string
	APNsSandboxURL string
	// Transport must negotiate HTTP/2, which APNs requires.
	Transport http.RoundTripper
}

// ProductionEndpoints are Google's and Apple's servers.
var ProductionEndpoints = Endpoints{
	FCMURL:         "https://fcm.googleapis.com",
	APNsURL:        "https://api.push.apple.com",
	APNsSandboxURL: "https://api.sandbox.push.apple.com",
	Transport:      http.DefaultTransport,
}

// NewChannels validates config without connecting, and returns the channel of each configured provider.
func NewChannels(config Config, endpoints Endpoints, now func() time.Time) (Channels, error) {
	client := &http.Client{Transport: endpoints.Transport, Timeout: requestTimeout}
	channels := Channels{}
	if config.FCM != (FCMConfig{}) {
		channel, err := newFCMChannel(config.FCM, endpoints.FCMURL, client)
		if err != nil {
			return nil, fmt.Errorf("configure FCM: %w", err)
		}
		channels[ProviderFCM] = channel
	}
	if config.APNs != (APNsConfig{}) {
		signer, err := newAPNsSigner(config.APNs, now)
		if err != nil {
			return nil, fmt.Errorf("configure APNs: %w", err)
		}
		for provider, baseURL := range map[Provider]string{ProviderAPNs: endpoints.APNsURL, ProviderAPNsSandbox: endpoints.APNsSandboxURL} {
			channels[provider] = &apnsChannel{client: client, baseURL: baseURL, topic: config.APNs.Topic, signer: signer, now: now}
		}
	}
	return channels, nil
}
