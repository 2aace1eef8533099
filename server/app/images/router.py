from typing import Annotated
from uuid import UUID

import aiofiles
from fastapi import APIRouter, HTTPException, Path, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from app.accounts.sessions import AccountIdDep
from app.dependencies import ServicesDep
from app.errors import describe_body_errors, describe_errors
from app.images.service import ImageNotFoundError, locate_image, store_image
from app.schemas import CIPHERTEXT_OVERHEAD_BYTES

router = APIRouter(prefix="/images", tags=["images"], responses=describe_errors(401, 422))

MAX_FILE_BYTES = 2 * 1024**2 + CIPHERTEXT_OVERHEAD_BYTES
BINARY_MEDIA_TYPE = "application/octet-stream"

ImageId = Annotated[UUID, Path(alias="id")]


@router.put("/{id}", status_code=204, responses=describe_body_errors())
async def upload_image(
    image_id: ImageId, file: UploadFile, account_id: AccountIdDep, services: ServicesDep
) -> None:
    content = await file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise HTTPException(413, f"file must be at most {MAX_FILE_BYTES} bytes")
    if len(content) < CIPHERTEXT_OVERHEAD_BYTES:
        raise HTTPException(400, f"file must be at least {CIPHERTEXT_OVERHEAD_BYTES} bytes")
    async with services.image_storage.write_temporary_file(content) as temporary_path:
        await run_in_threadpool(store_image, services, account_id, image_id, temporary_path)


@router.head("/{id}", status_code=204, responses=describe_errors(404))
def check_image(image_id: ImageId, account_id: AccountIdDep, services: ServicesDep) -> None:
    """Let a device skip the upload of an image that is already stored."""
    locate_image(services, account_id, image_id)


@router.get(
    "/{id}",
    response_class=Response,
    responses={200: {"content": {BINARY_MEDIA_TYPE: {}}}, **describe_errors(404)},
)
async def download_image(
    image_id: ImageId, account_id: AccountIdDep, services: ServicesDep
) -> Response:
    path = await run_in_threadpool(locate_image, services, account_id, image_id)
    try:
        async with aiofiles.open(path, "rb") as file:
            return Response(await file.read(), media_type=BINARY_MEDIA_TYPE)
    except FileNotFoundError:
        # The purge or an account deletion removed the file after locate_image returned.
        raise ImageNotFoundError from None
