name: kithnote

x-database-url: &database-url postgresql://kithnote:${POSTGRES_PASSWORD:?}@postgres/kithnote

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging: { driver: local }

x-server: &server
  <<: *service
  build: ../apps/server
  env_file: .env
  environment:
    DATABASE_URL: *database-url
    CELERY_BROKER_URL: redis://redis
    # Only the proxy publishes ports, and it replaces any X-Forwarded-For that a client sends.
    FORWARDED_ALLOW_IPS: '*'
  volumes: ['uploads:/uploads']
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_healthy }

services:
  migrate:
    <<: *server
    command: kithnote-migrate
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready')"
      start_period: 30s

  worker:
    <<: *server
    command: celery --app kithnote.celery_app --quiet worker --concurrency 4

  beat:
    <<: *server
    command: celery --app kithnote.celery_app --quiet beat

  proxy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
    # Docker relays IPv6 clients from one address, so they would share one rate limit.
    ports: ['0.0.0.0:80:80', '0.0.0.0:443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      api: { condition: service_healthy }

  postgres:
    <<: *service
    image: &postgres-image postgres:15
    # By default, PostgreSQL logs the row that violates a constraint.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: kithnote
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username kithnote
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7
    # Job state lives in PostgreSQL, so the queue needs no persistence.
    command: [redis-server, --save, '']
    healthcheck:
      test: redis-cli ping
      interval: 5s

  maintenance:
    profiles: [maintenance]
    image: *postgres-image
    working_dir: /deploy
    environment:
      DATABASE_URL: *database-url
      UPLOAD_DIRECTORY: /uploads
    volumes: ['.:/deploy', 'uploads:/uploads']
    depends_on:
      postgres: { condition: service_healthy }

volumes:
  certificates:
  database:
  uploads:
