import asyncio
from typing import Any

import httpx
from pydantic import SecretStr

from kithnote.extraction.model.output import ModelOutput, parse_completion
from kithnote.extraction.model.prompt import build_prompt_messages
from kithnote.extraction.model.verification import verify_row
from kithnote.extraction.types import ExtractedObservation, ExtractionError, ExtractionInput

TIMEOUT_SECONDS = 30
MAX_RESPONSE_BYTES = 256_000

_RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {
        "name": "observations",
        "strict": True,
        "schema": ModelOutput.model_json_schema(),
    },
}


class ModelExtractor:
    reads_context_summary = True

    def __init__(
        self,
        base_url: str,
        model_name: str,
        api_key: SecretStr | None = None,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()

    async def extract_observations(
        self, extraction_input: ExtractionInput
    ) -> list[ExtractedObservation]:
        request_body = {
            "model": self._model_name,
            "messages": build_prompt_messages(extraction_input),
            "response_format": _RESPONSE_FORMAT,
            "temperature": 0,
        }
        try:
            # An httpx timeout restarts with every chunk, so it cannot bound a slow response.
            async with asyncio.timeout(self._timeout_seconds):
                response_body = await self._request_completion(request_body)
        except TimeoutError:
            raise ExtractionError(f"The request exceeded {self._timeout_seconds} s.") from None
        except httpx.HTTPError as error:
            raise ExtractionError(f"The request failed with {type(error).__name__}.") from error

        observations = [
            verify_row(row, extraction_input) for row in parse_completion(response_body)
        ]
        return [observation for observation in observations if observation]

    async def _request_completion(self, request_body: dict[str, Any]) -> bytes:
        # The worker runs each job in a new event loop, which a shared client would outlive.
        async with (
            httpx.AsyncClient(verify=self._ssl_context, timeout=self._timeout_seconds) as client,
            client.stream("POST", self._url, json=request_body, headers=self._headers) as response,
        ):
            if not response.is_success:
                raise ExtractionError(f"The model server returned status {response.status_code}.")
            response_body = b""
            async for chunk in response.aiter_bytes():
                response_body += chunk
                if len(response_body) > MAX_RESPONSE_BYTES:
                    raise ExtractionError(f"The response exceeded {MAX_RESPONSE_BYTES} bytes.")
            return response_body
