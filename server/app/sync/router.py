from typing import Annotated

from fastapi import APIRouter, Query, Response

from app.accounts.sessions import AccountIdDep
from app.dependencies import NowDep, ServicesDep
from app.errors import describe_body_errors, describe_errors
from app.sync.field_types import Cursor
from app.sync.pull import read_page_json
from app.sync.push import apply_push
from app.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401))


@router.post("/push", responses=describe_body_errors())
def push_changes(
    body: PushRequest, account_id: AccountIdDep, services: ServicesDep, now: NowDep
) -> PushResponse:
    with services.database.begin_transaction() as session:
        return apply_push(session, account_id, body, now)


@router.get("/pull", response_model=PullResponse, responses=describe_errors(422))
def pull_changes(
    since: Annotated[Cursor, Query()], account_id: AccountIdDep, services: ServicesDep
) -> Response:
    with services.database.begin_transaction() as session:
        return Response(read_page_json(session, account_id, since), media_type="application/json")
