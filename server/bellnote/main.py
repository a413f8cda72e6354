import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Literal

from fastapi import FastAPI

import bellnote.models  # noqa: F401 (foreign keys resolve only once every table is registered)
from bellnote.adapters import Adapters
from bellnote.auth.form_guard import FormGuardMiddleware
from bellnote.body_limit_middleware import BodyLimitErrorMiddleware
from bellnote.database import create_pooled_engine, create_session_factory
from bellnote.error_handlers import ERROR_RESPONSES, register_error_handlers
from bellnote.events.broker import EventBroker
from bellnote.logs import AccessLogMiddleware
from bellnote.request_limits import DEFAULT_MAX_BODY_SIZE
from bellnote.routers import FEATURE_ROUTERS
from bellnote.schemas import ApiModel
from bellnote.transaction_middleware import TransactionMiddleware

# At the default of 700, the collector takes a tenth of the CPU time under load, rescanning the
# objects of the requests in progress.
GC_ALLOCATION_THRESHOLD = 20_000


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


async def get_health() -> HealthResponse:
    return HealthResponse()


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A full collection would otherwise pause requests to scan every imported module's objects.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
    await app.state.event_broker.close()
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without adapters, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Bellnote API",
        version=version("bellnote"),
        responses=ERROR_RESPONSES,
        lifespan=manage_lifespan,
        # The interactive pages load scripts from a CDN.
        docs=None,
    )
    register_error_handlers(app)
    app.add_middleware(TransactionMiddleware)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(FormGuardMiddleware)
    app.add_middleware(AccessLogMiddleware)
    app.add_api_route("/health", get_health, tags=["health"])
    for router in FEATURE_ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_SIZE)
    return app


def create_app(adapters: Adapters) -> FastAPI:
    settings = adapters.settings
    app = create_api()
    app.state.adapters = adapters
    app.state.engine = create_pooled_engine(settings.database_url, settings.database_pool_size)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.event_broker = EventBroker(settings.database_url)
    return app
