from pathlib import Path
from uuid import UUID

from fastapi import HTTPException
from sqlmodel import func, select

from app.accounts.service import lock_account
from app.dependencies import Services
from app.images.models import CardImage


class ImageNotFoundError(HTTPException):
    def __init__(self) -> None:
        super().__init__(404, "The image has not been uploaded")


def store_image(services: Services, account_id: UUID, image_id: UUID, temporary_path: Path) -> None:
    """Move an uploaded file into storage. Images are immutable, so a repeated upload is ignored."""
    byte_size = temporary_path.stat().st_size
    quota_bytes = services.config.image_quota_bytes
    with services.database.begin_transaction() as session:
        lock_account(session, account_id)
        image = session.get(CardImage, {"user_id": account_id, "id": image_id})
        if image is None:
            used_bytes = session.exec(
                select(func.sum(CardImage.byte_size)).filter_by(user_id=account_id)
            ).one()
            if (used_bytes or 0) + byte_size > quota_bytes:
                raise HTTPException(413, f"The account's images would exceed {quota_bytes} bytes")
            image = CardImage(
                user_id=account_id,
                id=image_id,
                byte_size=byte_size,
                unreferenced_since=services.clock(),
            )
            session.add(image)
        elif services.image_storage.get_path(account_id, image_id).exists():
            return
        # The file moves before the row commits. The purge removes a file that has no row.
        services.image_storage.move_file(temporary_path, account_id, image_id)


def locate_image(services: Services, account_id: UUID, image_id: UUID) -> Path:
    """Return the image's path. It counts as stored only if both its row and its file exist."""
    path = services.image_storage.get_path(account_id, image_id)
    with services.database.begin_transaction() as session:
        image = session.get(CardImage, {"user_id": account_id, "id": image_id})
    if image is None or not path.exists():
        raise ImageNotFoundError
    return path
