"""The production API entry point: `uvicorn kithnote.asgi:app`."""

import gc

from kithnote.config import Settings
from kithnote.gateways import create_gateways
from kithnote.logs.configuration import configure_logging
from kithnote.main import create_app

configure_logging()
settings = Settings()
app = create_app(settings, create_gateways(settings))
# Otherwise every full collection pauses all requests to scan the objects of the imported libraries.
gc.collect()
gc.freeze()
