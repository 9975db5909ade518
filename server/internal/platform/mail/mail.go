// Package mail sends plain-text email.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	sendTimeout     = 8 * time.Second
	implicitTLSPort = 465
)

// Message is a plain-text email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPConfig holds the settings of the mail server.
type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	// Port 465 uses implicit TLS; any other port requires STARTTLS.
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME,notEmpty"`
	Password string `env:"SMTP_PASSWORD,notEmpty"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// SMTPSender is the Sender of production. It never sends without TLS.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates config without connecting. The options apply after those that config implies.
func NewSMTPSender(config SMTPConfig, options ...gomail.Option) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	clientOptions := []gomail.Option{
		gomail.WithPort(config.Port),
		gomail.WithTLSPolicy(gomail.TLSMandatory),
		gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
		gomail.WithUsername(config.Username),
		gomail.WithPassword(config.Password),
		gomail.WithTimeout(sendTimeout),
	}
	if config.Port == implicitTLSPort {
		clientOptions = append(clientOptions, gomail.WithSSL())
	}
	client, err := gomail.NewClient(config.Host, append(clientOptions, options...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send delivers message on a connection of its own. Its error omits the recipient, so it can be logged.
func (sender *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := errors.Join(email.From(sender.from), email.To(message.To))
	if err == nil {
		err = sender.client.DialAndSendWithContext(ctx, email)
	}
	if err != nil {
		return errors.New("send email: " + strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}
