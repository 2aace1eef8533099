from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import CheckConstraint, Column, Computed, Field, Integer, SQLModel


class LibraryDeck(SQLModel, table=True):
    """A public deck. Curators insert rows with SQL, so the constraints do all validation."""

    __tablename__ = "library_decks"
    __table_args__ = (
        CheckConstraint("id ~ '^[a-z0-9-]{1,100}$'", name="id_is_slug"),
        CheckConstraint("is_valid_library_text(subject, 50)", name="subject_is_valid"),
        CheckConstraint("is_valid_library_text(title, 100)", name="title_is_valid"),
        CheckConstraint("is_valid_library_text(description, 500)", name="description_is_valid"),
        CheckConstraint("is_valid_library_text(icon, 50)", name="icon_is_valid"),
        CheckConstraint("are_valid_library_cards(cards)", name="cards_are_valid"),
    )

    id: str = Field(primary_key=True)
    subject: str
    title: str
    description: str
    icon: str = Field(sa_column_kwargs={"server_default": "layers"})
    cards: list[dict[str, str]] = Field(sa_type=JSONB)
    card_count: int = Field(
        sa_column=Column(
            Integer, Computed("jsonb_array_length(cards)", persisted=True), nullable=False
        )
    )
