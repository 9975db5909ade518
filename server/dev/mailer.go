package dev

import (
	"context"
	"fmt"
	"io"
	"strings"
	"sync"

	"islamicallone/server/internal/platform/mail"
)

// Mailer is a mail.Sender that prints each message and keeps it in memory.
type Mailer struct {
	output   io.Writer
	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// NewMailer returns a Mailer that prints to output.
func NewMailer(output io.Writer) *Mailer {
	return &Mailer{output: output}
}

// Send implements mail.Sender.
func (mailer *Mailer) Send(_ context.Context, message mail.Message) error {
	mailer.mutex.Lock()
	defer mailer.mutex.Unlock()
	if mailer.failure != nil {
		return mailer.failure
	}
	mailer.messages = append(mailer.messages, message)
	_, err := fmt.Fprintf(mailer.output, "Email to %s: %s\n  %s\n", message.To, message.Subject, strings.Join(strings.Fields(message.Body), " "))
	return err
}

// SetFailure makes Send return failure, until it is called with nil.
func (mailer *Mailer) SetFailure(failure error) {
	mailer.mutex.Lock()
	defer mailer.mutex.Unlock()
	mailer.failure = failure
}

// ListMessages returns the messages to recipient, oldest first.
func (mailer *Mailer) ListMessages(recipient string) []mail.Message {
	mailer.mutex.Lock()
	defer mailer.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range mailer.messages {
		if message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}
