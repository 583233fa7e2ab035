FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY src src
RUN poetry build --format wheel && .venv/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH UPLOAD_DIRECTORY=/uploads
RUN useradd --uid 10001 kithnote && install --directory --owner kithnote --mode 700 /uploads
COPY --from=build /app/.venv /app/.venv
USER kithnote
EXPOSE 8000
# Events are too small to compress, and a compressor costs memory for each socket.
CMD ["uvicorn", "kithnote.asgi:app", "--host", "0.0.0.0", "--ws-per-message-deflate", "false"]
