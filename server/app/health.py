from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import ServicesDep
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(services: ServicesDep) -> HealthResponse:
    with services.database.begin_transaction() as session:
        session.exec(select(1))
    return HealthResponse(status="ok")
