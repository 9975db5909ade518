package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"islamicallone/server/internal/platform/config"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://database.example.test/app",
		"REDIS_URL":       "redis://redis.example.test",
		"SECRET_KEY":      strings.Repeat("k", 32),
		"MEDIA_DIRECTORY": "media",
		"CONTACT_EMAIL":   "support@example.com",
	}
}

func TestLoadNamesMissingVariable(t *testing.T) {
	for name := range createEnvironment() {
		environment := createEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesShortSecretKey(t *testing.T) {
	environment := createEnvironment()
	environment["SECRET_KEY"] = "secret"

	_, err := config.Load(environment)

	assert.EqualError(t, err, "SECRET_KEY must have at least 32 characters, got 6")
}

func TestLoadParsesTrustedProxies(t *testing.T) {
	environment := createEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8,::1/128"

	settings, err := config.Load(environment)

	require.NoError(t, err)
	assert.Len(t, settings.TrustedProxies, 2)
}
