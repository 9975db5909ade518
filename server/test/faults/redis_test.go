//go:build faults

package faults_test

import (
	"crypto/rand"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// redisInstance is a Redis server without persistence. Its random password keeps flush from reaching any other.
type redisInstance struct {
	url string

	t      *testing.T
	client *redis.Client
}

func startRedis(t *testing.T) *redisInstance {
	password, port := rand.Text(), findFreePort(t)
	startProcess(t, nil, "redis-server", "--bind", "127.0.0.1", "--port", port, "--requirepass", password, "--save", "", "--dir", t.TempDir())
	client := redis.NewClient(&redis.Options{Addr: "127.0.0.1:" + port, Password: password, ReadTimeout: waitTimeout})
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	waitUntil(t, "Redis answers", func() bool { return client.Ping(t.Context()).Err() == nil })
	return &redisInstance{url: "redis://:" + password + "@127.0.0.1:" + port, t: t, client: client}
}

func (instance *redisInstance) flush() {
	require.NoError(instance.t, instance.client.FlushAll(instance.t.Context()).Err())
}
