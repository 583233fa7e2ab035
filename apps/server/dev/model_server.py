"""A stand-in model server with canned rows for fixed sentences: `python -m dev.model_server`.

Start the API with MODEL_BASE_URL=http://127.0.0.1:8090/v1 and MODEL_NAME=stand-in to use it.
A message such as "simulate server error" produces that failure; any other gives no rows.
"""

import asyncio
import json
from collections.abc import AsyncIterator, Callable
from http import HTTPStatus
from typing import Any

import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse, StreamingResponse

from kithnote.extraction.model.extractor import MAX_RESPONSE_BYTES
from kithnote.extraction.model.output import ModelRow

MODEL_SERVER_PORT = 8090


def build_model_row(
    source_text: str, item_code: str, category: str = "physical", **fields: object
) -> dict[str, Any]:
    return dict.fromkeys(ModelRow.model_fields) | {
        "source_text": source_text,
        "item_code": item_code,
        "category": category,
        "severity": "none",
        **fields,
    }


ROWS_BY_SENTENCE = {
    "She ate half her oatmeal, seemed confused after lunch, weight 71.4 kg": [
        build_model_row("half her oatmeal", "breakfast", "nutrition", value_number=50, unit="%"),
        build_model_row("seemed confused", "confusion", "mood", severity="mild"),
        build_model_row("weight 71.4 kg", "weight", value_number=71.4, unit="kg"),
    ],
    "She fell in the bathroom": [
        build_model_row(
            "fell in the bathroom", "fall", "incident", severity="mild", value_text="bathroom"
        )
    ],
    "Her nails look brittle": [build_model_row("nails look brittle", "invented_code")],
    "She had a quiet day": [build_model_row("an invented quote", "fever", severity="mild")],
}


def _build_completion(
    content: str | None, finish_reason: str = "stop", refusal: str | None = None
) -> Response:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return JSONResponse({"choices": [{"message": message, "finish_reason": finish_reason}]})


async def _stream_whitespace() -> AsyncIterator[bytes]:
    while True:
        yield b" "
        await asyncio.sleep(0.05)


FAILURES_BY_SENTENCE: dict[str, Callable[[], Response]] = {
    "simulate slow response": lambda: StreamingResponse(_stream_whitespace()),
    "simulate rate limit": lambda: Response(status_code=HTTPStatus.TOO_MANY_REQUESTS),
    "simulate server error": lambda: Response(status_code=HTTPStatus.INTERNAL_SERVER_ERROR),
    "simulate refusal": lambda: _build_completion(None, refusal="I can't help with that."),
    "simulate prose": lambda: _build_completion("I can't help with that."),
    "simulate truncated JSON": lambda: _build_completion('{"observations": [{"source_te'),
    "simulate token limit": lambda: _build_completion('{"observations": []}', "length"),
    "simulate oversized response": lambda: _build_completion(" " * MAX_RESPONSE_BYTES),
}


def create_model_server() -> FastAPI:
    app = FastAPI()

    @app.post("/v1/chat/completions")
    async def create_completion(request: Request) -> Response:
        app.state.last_request_headers = request.headers
        app.state.last_request_body = body = await request.json()
        sentence = json.loads(body["messages"][-1]["content"])["message"]
        if sentence in FAILURES_BY_SENTENCE:
            return FAILURES_BY_SENTENCE[sentence]()
        return _build_completion(json.dumps({"observations": ROWS_BY_SENTENCE.get(sentence, [])}))

    return app


if __name__ == "__main__":
    uvicorn.run(create_model_server(), host="127.0.0.1", port=MODEL_SERVER_PORT)
