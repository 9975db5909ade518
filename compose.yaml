# A production deployment on one host. The settings are in .env; see docs/deployment.md.
name: islamic-all-one

x-server: &server
  image: islamic-all-one-server
  pull_policy: never
  env_file: .env
  environment:
    DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@postgres/islamic_all_one
    REDIS_URL: redis://redis:6379
    SECRET_KEY: ${SECRET_KEY:?}
    # A proxy on the host connects from the gateway of the network below.
    TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.28.0.0/24}
  volumes:
    - media:/var/lib/media
    - ./secrets:/run/secrets:ro
  restart: unless-stopped
  # The server gives requests 20 s to finish.
  stop_grace_period: 30s
  logging: &logging # Unlike the default driver, this one rotates its files.
    driver: local

services:
  migrate:
    <<: *server
    build: .
    command: migrate
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  serve:
    <<: *server
    command: serve
    ports:
      - 127.0.0.1:8080:8080
    healthcheck:
      test: [CMD, curl, --fail, --silent, 'http://127.0.0.1:8080/readyz']
      interval: 30s
    depends_on:
      migrate: { condition: service_completed_successfully }

  worker:
    <<: *server
    command: worker
    depends_on:
      migrate: { condition: service_completed_successfully }
      redis: { condition: service_started }

  postgres:
    image: postgres:15
    environment:
      POSTGRES_DB: islamic_all_one
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      # During its first start, the image runs a temporary server that has no TCP port.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, postgres]
      interval: 5s
      retries: 20
    restart: unless-stopped
    logging: *logging

  redis:
    image: redis:7
    command: [redis-server, --appendonly, 'yes', --maxmemory-policy, noeviction]
    volumes:
      - redis:/data
    restart: unless-stopped
    logging: *logging

volumes:
  media:
  postgres:
  redis:

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24
