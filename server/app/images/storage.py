"""Encrypted image files, at <IMAGE_DIRECTORY>/accounts/<account id>/<image id>."""

import os
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

UUID_GLOB = "????????-????-????-????-????????????"


def sync_directory(directory: Path) -> None:
    """Make the directory's entries durable."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class ImageStorage:
    def __init__(self, root_directory: Path) -> None:
        self._accounts_directory = root_directory / "accounts"
        self._uploads_directory = root_directory / "uploads"

    def get_path(self, account_id: UUID, image_id: UUID) -> Path:
        return self._get_account_directory(account_id) / str(image_id)

    @asynccontextmanager
    async def write_temporary_file(self, content: bytes) -> AsyncIterator[Path]:
        """Yield a durable file that is deleted on exit unless move_file has moved it."""
        await aiofiles.os.makedirs(self._uploads_directory, exist_ok=True)
        path = self._uploads_directory / str(uuid4())
        try:
            async with aiofiles.open(path, "wb") as file:
                await file.write(content)
                await file.flush()
                await run_in_threadpool(os.fsync, file.fileno())
            yield path
        finally:
            await run_in_threadpool(path.unlink, missing_ok=True)

    def move_file(self, temporary_path: Path, account_id: UUID, image_id: UUID) -> None:
        path = self.get_path(account_id, image_id)
        if not path.parent.exists():
            path.parent.mkdir(parents=True, exist_ok=True)
            sync_directory(self._accounts_directory)
        temporary_path.replace(path)
        sync_directory(path.parent)

    def list_account_ids(self) -> set[UUID]:
        return {UUID(path.name) for path in self._accounts_directory.glob(UUID_GLOB)}

    def list_image_ids(self, account_id: UUID) -> set[UUID]:
        return {UUID(path.name) for path in self._get_account_directory(account_id).glob(UUID_GLOB)}

    def delete_file(self, account_id: UUID, image_id: UUID) -> None:
        self.get_path(account_id, image_id).unlink(missing_ok=True)

    def delete_account_files(self, account_id: UUID) -> None:
        # An account that never uploaded an image has no directory.
        with suppress(FileNotFoundError):
            shutil.rmtree(self._get_account_directory(account_id))

    def delete_temporary_files(self, modified_before: datetime) -> None:
        for path in self._uploads_directory.glob(UUID_GLOB):
            # A running upload can move its file at any time.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    path.unlink()

    def _get_account_directory(self, account_id: UUID) -> Path:
        return self._accounts_directory / str(account_id)
