from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from app.accounts.mailer import Mailer, create_mailer
from app.accounts.reset_router import router as reset_router
from app.accounts.router import router as accounts_router
from app.clock import Clock, get_system_time
from app.config import Config, load_config
from app.database import Database
from app.dependencies import Services
from app.errors import describe_errors, register_error_handlers
from app.generation.generator import CardGenerator, create_card_generator
from app.generation.router import router as generation_router
from app.health import router as health_router
from app.images.router import router as images_router
from app.images.storage import ImageStorage
from app.library.router import router as library_router
from app.maintenance.scheduler import schedule_purge
from app.privacy import NoStoreMiddleware, disable_access_logs
from app.sync.listener import ChangeListener
from app.sync.live_router import router as live_router
from app.sync.router import router as sync_router
from app.throttling.service import RateLimiter
from app.vaults.router import router as vaults_router

MAX_BODY_BYTES = 8 * 1024**2

ROUTERS = [
    health_router,
    accounts_router,
    reset_router,
    vaults_router,
    sync_router,
    live_router,
    images_router,
    library_router,
    generation_router,
]


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    with schedule_purge(services):
        async with services.change_listener.listen_in_background():
            yield
    services.database.close()


def create_app(
    config: Config | None = None,
    *,
    mailer: Mailer | None = None,
    card_generator: CardGenerator | None = None,
    clock: Clock = get_system_time,
) -> FastAPI:
    config = config or load_config(Config)
    database = Database(config)
    disable_access_logs()

    app = FastAPI(
        title="Hushcards API",
        version="1.0.0",
        lifespan=lifespan,
        max_body_size=MAX_BODY_BYTES,
        responses=describe_errors(503, 507),
        generate_unique_id_function=lambda route: to_camel(route.name),
        telemetry={"tracing": False, "metrics": False, "logs": False},
        # Both documentation pages load scripts from third-party hosts.
        docs_url=None,
        redoc_url=None,
    )
    app.state.services = Services(
        config=config,
        clock=clock,
        database=database,
        rate_limiter=RateLimiter(database, config.jwt_secret, clock),
        image_storage=ImageStorage(config.image_directory),
        change_listener=ChangeListener(config),
        mailer=mailer or create_mailer(config),
        card_generator=card_generator or create_card_generator(config),
    )
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
