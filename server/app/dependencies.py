from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.accounts.mailer import Mailer
from app.clock import Clock
from app.config import Config
from app.database import Database
from app.generation.generator import CardGenerator
from app.images.storage import ImageStorage
from app.sync.listener import ChangeListener
from app.throttling.service import RateLimiter


@dataclass(frozen=True)
class Services:
    config: Config
    clock: Clock
    database: Database
    rate_limiter: RateLimiter
    image_storage: ImageStorage
    change_listener: ChangeListener
    mailer: Mailer | None
    card_generator: CardGenerator | None


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_request_time(services: ServicesDep) -> datetime:
    return services.clock()


async def get_client_ip(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


NowDep = Annotated[datetime, Depends(get_request_time)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]
