//go:build faults

package faults_test

import (
	"crypto/tls"
	"encoding/pem"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	"net/mail"
	"os"
	"path/filepath"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// mailbox is an SMTP server that counts messages by subject. Every job of the workload sends one.
type mailbox struct {
	// environment makes the production binary send to the mailbox and trust its certificate.
	environment []string
	// While isStalled is set, each delivery blocks, and it fails afterwards.
	isStalled    atomic.Bool
	stalledCount atomic.Int32

	mutex          sync.Mutex
	countBySubject map[string]int
}

func startMailbox(t *testing.T) *mailbox {
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	certificateFile := filepath.Join(t.TempDir(), "certificate.pem")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})
	require.NoError(t, os.WriteFile(certificateFile, certificate, 0o600))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	box := &mailbox{countBySubject: map[string]int{}, environment: []string{
		"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + strconv.Itoa(listener.Addr().(*net.TCPAddr).Port),
		"SMTP_USERNAME=user", "SMTP_PASSWORD=password", "SMTP_FROM=app@example.com", "SSL_CERT_FILE=" + certificateFile,
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return box, nil }))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() {
		box.isStalled.Store(false)
		require.NoError(t, server.Close())
	})
	return box
}

func (box *mailbox) countMessages(subject string) int {
	box.mutex.Lock()
	defer box.mutex.Unlock()
	return box.countBySubject[subject]
}

// The remaining methods implement smtp.AuthSession.

func (box *mailbox) Data(reader io.Reader) error {
	if box.isStalled.Load() {
		box.stalledCount.Add(1)
		for box.isStalled.Load() {
			time.Sleep(pollInterval)
		}
		return errors.New("simulated delivery failure")
	}
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	box.mutex.Lock()
	defer box.mutex.Unlock()
	box.countBySubject[message.Header.Get("Subject")]++
	return nil
}

func (*mailbox) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, _ string) error { return nil }), nil
}

func (*mailbox) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*mailbox) Mail(string, *smtp.MailOptions) error { return nil }
func (*mailbox) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*mailbox) Reset()                               {}
func (*mailbox) Logout() error                        { return nil }
