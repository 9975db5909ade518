package mail_test

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"islamicallone/server/internal/platform/mail"
)

const unknownRecipient = "unknown@example.com"

var message = mail.Message{To: "member@example.com", Subject: "আপনার কোড", Body: "رمزك هو 012345"}

// smtpSession accepts mail after authentication, for every recipient but unknownRecipient.
type smtpSession struct {
	inbox           chan []byte
	isAuthenticated bool
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (session *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		session.isAuthenticated = username == "user" && password == "password"
		return nil
	}), nil
}

func (session *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !session.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownRecipient {
		return errors.New("no mailbox for " + recipient)
	}
	return nil
}

func (session *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	session.inbox <- content
	return err
}

func (*smtpSession) Reset()        {}
func (*smtpSession) Logout() error { return nil }

type smtpServer struct {
	config mail.SMTPConfig
	inbox  chan []byte
	// trustOption makes a sender trust the server's certificate.
	trustOption gomail.Option
}

func startSMTPServer(t *testing.T, offersTLS bool) smtpServer {
	t.Helper()
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())

	inbox := make(chan []byte, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	server.AllowInsecureAuth = true
	if offersTLS {
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	port := listener.Addr().(*net.TCPAddr).Port
	return smtpServer{
		config:      mail.SMTPConfig{Host: "127.0.0.1", Port: port, Username: "user", Password: "password", From: "App <app@example.com>"},
		inbox:       inbox,
		trustOption: gomail.WithTLSConfig(&tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}),
	}
}

func sendMessage(t *testing.T, server smtpServer, message mail.Message, options ...gomail.Option) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(server.config, options...)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestDeliversUnicodeMessageOverTLS(t *testing.T) {
	server := startSMTPServer(t, true)

	require.NoError(t, sendMessage(t, server, message, server.trustOption))

	received, err := netmail.ReadMessage(bytes.NewReader(<-server.inbox))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, message.Subject, subject)
	assert.Contains(t, string(body), message.Body)
}

func TestRefusesServerWithoutTLS(t *testing.T) {
	server := startSMTPServer(t, false)

	assert.ErrorContains(t, sendMessage(t, server, message, server.trustOption), "STARTTLS")
}

func TestRefusesUntrustedCertificate(t *testing.T) {
	assert.ErrorContains(t, sendMessage(t, startSMTPServer(t, true), message), "certificate")
}

func TestErrorOmitsRecipient(t *testing.T) {
	server := startSMTPServer(t, true)

	err := sendMessage(t, server, mail.Message{To: unknownRecipient}, server.trustOption)

	require.ErrorContains(t, err, "no mailbox")
	assert.NotContains(t, err.Error(), unknownRecipient)
}
