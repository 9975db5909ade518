package dev

import (
	"context"
	"fmt"
	"io"

	"islamicallone/server/internal/push"
)

// pushLogger is a push.PushChannel that prints each message.
type pushLogger struct {
	provider push.Provider
	output   io.Writer
}

// NewPushChannels returns a channel for each provider that prints to output and delivers nothing.
func NewPushChannels(output io.Writer) push.Channels {
	channels := push.Channels{}
	for _, provider := range []push.Provider{push.ProviderFCM, push.ProviderAPNs, push.ProviderAPNsSandbox} {
		channels[provider] = pushLogger{provider: provider, output: output}
	}
	return channels
}

// Send implements push.PushChannel.
func (logger pushLogger) Send(_ context.Context, deviceToken string, message push.Message) error {
	_, err := fmt.Fprintf(logger.output, "Push to %s device %.12s: %s\n  %q opens %s\n", logger.provider, deviceToken, message.Title, message.Body, message.Route)
	return err
}
