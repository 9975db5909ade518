// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyLength = 32

// Config holds the settings that every entry point needs.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	RedisURL    string `env:"REDIS_URL,notEmpty"`
	// SecretKey keys the hashes of sign-in codes and email addresses.
	SecretKey string `env:"SECRET_KEY,notEmpty"`
	// MediaDirectory holds uploads and recitation audio. Every process must see the same one.
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
	// MediaUserQuotaBytes limits the uploads that one member keeps.
	MediaUserQuotaBytes int64 `env:"MEDIA_USER_QUOTA_BYTES" envDefault:"1073741824"`
	// MediaMinFreeBytes is the free space in MediaDirectory below which uploads are refused.
	MediaMinFreeBytes uint64 `env:"MEDIA_MIN_FREE_BYTES" envDefault:"2147483648"`
	// ContactEmail is the operator's public address.
	ContactEmail string `env:"CONTACT_EMAIL,notEmpty"`
	// AdminDirectory holds the build of the operator console. Without it, only the console's API is served.
	AdminDirectory string `env:"ADMIN_DIRECTORY"`

	HTTPAddress    string `env:"HTTP_ADDRESS"    envDefault:"127.0.0.1:8080"`
	MetricsAddress string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	// DatabasePoolSize is the most connections that one process opens.
	DatabasePoolSize int32 `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	// TrustedProxies lists the networks whose X-Forwarded-For header is trusted.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// IPRequestsPerMinute is high because a carrier NAT puts many phones behind one address.
	IPRequestsPerMinute int `env:"IP_REQUESTS_PER_MINUTE" envDefault:"12000"`
}

// Load parses environment and reports every missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.SecretKey) < minSecretKeyLength {
		return Config{}, fmt.Errorf("SECRET_KEY must have at least %d characters, got %d", minSecretKeyLength, len(config.SecretKey))
	}
	if config.IPRequestsPerMinute < 1 {
		return Config{}, fmt.Errorf("IP_REQUESTS_PER_MINUTE must be positive, got %d", config.IPRequestsPerMinute)
	}
	return config, nil
}
