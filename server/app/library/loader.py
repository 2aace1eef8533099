import json
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.config import SERVER_DIRECTORY
from app.library.models import LibraryDeck

DECK_DIRECTORY = SERVER_DIRECTORY / "library_decks"


def load_library_decks(session: Session, deck_directory: Path = DECK_DIRECTORY) -> int:
    """Upsert each <id>.json in deck_directory and return the file count. Other rows are kept."""
    paths = sorted(deck_directory.glob("*.json"))
    for path in paths:
        fields = json.loads(path.read_bytes())
        session.exec(
            insert(LibraryDeck)
            .values(id=path.stem, **fields)
            .on_conflict_do_update(index_elements=["id"], set_=fields)
        )
    return len(paths)
