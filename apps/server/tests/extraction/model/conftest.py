import asyncio
import socket
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
import uvicorn

from dev.model_server import create_model_server
from kithnote.catalog.enums import GlucoseUnit, UnitSystem
from kithnote.catalog.service import CATALOG
from kithnote.catalog.units import UnitPreferences
from kithnote.extraction.model.extractor import ModelExtractor
from kithnote.extraction.types import ExtractionInput


@pytest.fixture(scope="module")
async def model_server():
    """The state of the stand-in model server, which listens at its `base_url`."""
    app = create_model_server()
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        app.state.base_url = f"http://127.0.0.1:{server_socket.getsockname()[1]}/v1"
        server_task = asyncio.create_task(server.serve([server_socket]))
        yield app.state
        server.should_exit = True
        await server_task


@pytest.fixture(scope="module")
def extractor(model_server):
    return ModelExtractor(model_server.base_url, "stand-in")


@pytest.fixture
def build_input():
    return lambda text, **fields: ExtractionInput(
        text=text,
        sent_at=datetime(2026, 3, 18, 19, 0, tzinfo=UTC),
        time_zone=ZoneInfo("America/New_York"),
        units=UnitPreferences(UnitSystem.METRIC, GlucoseUnit.MG_PER_DL),
        catalog=CATALOG,
        **fields,
    )
