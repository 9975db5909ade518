# The server and the operator console. docs/deployment.md describes how to run it.

FROM node:20-bookworm-slim AS console
WORKDIR /source
# `npm ci` generates the Quran text, which the console imports, so it needs the sources.
COPY package.json package-lock.json tsconfig.base.json tsconfig.json ./
COPY packages packages
COPY apps apps
RUN --mount=type=cache,target=/root/.npm npm ci
RUN npm run build -w @islamic-all-one/admin

FROM golang:1.26-bookworm AS server
WORKDIR /source
COPY server/go.mod server/go.sum ./
RUN go mod download
COPY server .
RUN CGO_ENABLED=0 go build -trimpath -o /output/server ./cmd/server

FROM debian:bookworm-slim
# curl is for the health check. A new volume inherits the owner of /var/lib/media.
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates curl \
  && rm -rf /var/lib/apt/lists/* \
  && useradd --uid 10001 server \
  && install -d -o server -g server /var/lib/media
COPY --from=server /output/server /usr/local/bin/server
COPY --from=console /source/apps/admin/dist /usr/share/console
ENV ADMIN_DIRECTORY=/usr/share/console \
  MEDIA_DIRECTORY=/var/lib/media \
  HTTP_ADDRESS=:8080 \
  METRICS_ADDRESS=:9090
USER server
EXPOSE 8080
ENTRYPOINT ["server"]
CMD ["serve"]
