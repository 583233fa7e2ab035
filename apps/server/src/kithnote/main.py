from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from kithnote.config import Settings
from kithnote.database import create_database_engine, create_session_factory
from kithnote.gateways import Gateways
from kithnote.http.body_limit import BodyLimitMiddleware
from kithnote.http.problems import PROBLEM_MEDIA_TYPE, Problem, register_error_handlers
from kithnote.http.request_log import RequestLogMiddleware
from kithnote.http.response_headers import ResponseHeadersMiddleware
from kithnote.rate_limits.service import RateLimiter
from kithnote.realtime.listener import run_listener
from kithnote.realtime.server import SOCKET_PATH, RealtimeServer
from kithnote.routers import ROUTERS


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    engine = create_database_engine(settings.database_url, pool_size=15, max_overflow=0)
    rate_limit_engine = create_database_engine(
        settings.database_url, pool_size=2, max_overflow=0, isolation_level="AUTOCOMMIT"
    )
    # A separate pool keeps requests responsive while all phones reconnect after a restart.
    realtime_engine = create_database_engine(
        settings.database_url, pool_size=2, max_overflow=0, isolation_level="AUTOCOMMIT"
    )
    realtime_server = RealtimeServer(create_session_factory(realtime_engine), settings.secret_key)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with run_listener(settings.database_url, realtime_server):
            yield
        await realtime_server.shut_down()
        await engine.dispose()
        await rate_limit_engine.dispose()
        await realtime_engine.dispose()

    app = FastAPI(
        title="Kithnote",
        version=version("kithnote"),
        lifespan=manage_lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": Problem, "content": {PROBLEM_MEDIA_TYPE: {}}}},
    )
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.session_factory = create_session_factory(engine)
    app.state.rate_limiter = RateLimiter(
        rate_limit_engine, settings.rate_limit_multiplier, settings.secret_key
    )

    # The last one added runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount(SOCKET_PATH, realtime_server.asgi_app)
    return app
