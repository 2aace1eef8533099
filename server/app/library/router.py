from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Query
from sqlalchemy import select

from app.dependencies import ServicesDep
from app.errors import describe_errors
from app.library.models import LibraryDeck
from app.library.schemas import LibraryDeckResponse, LibraryDeckSummary, LibraryResponse
from app.library.search import matches_query

router = APIRouter(prefix="/library", tags=["library"], responses=describe_errors(422))

SUMMARY_COLUMNS = [getattr(LibraryDeck, name) for name in LibraryDeckSummary.model_fields]


@router.get("")
def list_library_decks(
    services: ServicesDep, query: Annotated[str, Query(alias="q", max_length=200)] = ""
) -> LibraryResponse:
    with services.database.begin_transaction() as session:
        rows = session.connection().execute(select(*SUMMARY_COLUMNS).order_by("subject", "title"))
        decks = [LibraryDeckSummary.model_validate(row) for row in rows]
    return LibraryResponse(decks=[deck for deck in decks if matches_query(deck, query)])


@router.get("/{id}", responses=describe_errors(404), response_model_exclude_none=True)
def get_library_deck(
    deck_id: Annotated[str, Path(alias="id", pattern=r"^[a-z0-9-]{1,100}$")], services: ServicesDep
) -> LibraryDeckResponse:
    with services.database.begin_transaction() as session:
        deck = session.get(LibraryDeck, deck_id)
    if deck is None:
        raise HTTPException(404, "No library deck has this id")
    return LibraryDeckResponse.model_validate(deck)
