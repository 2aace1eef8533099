import re
import unicodedata

from app.library.schemas import LibraryDeckSummary

COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")


def normalize_search_text(text: str) -> str:
    return COMBINING_ACCENTS.sub("", unicodedata.normalize("NFKD", text).casefold())


def matches_query(deck: LibraryDeckSummary, query: str) -> bool:
    """Return whether each word of query occurs in the deck's subject, title or description.

    Matching in Python makes the result independent of the database's locale and extensions.
    """
    deck_text = normalize_search_text(f"{deck.subject} {deck.title} {deck.description}")
    return all(word in deck_text for word in normalize_search_text(query).split())
