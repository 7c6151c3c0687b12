# Put a proxy with HTTPS in front of port 3000. See docs/server.md.
services:
  app:
    build: .
    init: true
    restart: unless-stopped
    ports: ['127.0.0.1:3000:3000']
    environment:
      DATABASE_URL: postgres://padel:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD}@database/padel
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL}
      SMTP_URL: ${SMTP_URL:-}
      TRUST_PROXY: 1
    volumes: [media:/data]
    depends_on:
      database: { condition: service_healthy }
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: padel
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck: { test: [CMD, pg_isready, -U, padel], interval: 5s }
volumes:
  media:
  database:
