from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.accounts.models import AccountRow


class CardImage(AccountRow, table=True):
    __tablename__ = "card_images"

    id: UUID = Field(primary_key=True)
    byte_size: int
    # Set at upload and maintained by the purge; null while a card references the image.
    unreferenced_since: datetime | None
