import errno
from unittest.mock import Mock
from uuid import uuid4

import pytest

from app.images.models import CardImage
from tests.api import IMAGE_CONTENT, download_image, upload_image
from tests.support import count_rows, list_error_locations, list_files, send_concurrently

IMAGE_ID = uuid4()
OTHER_CONTENT = bytes(60)
MAX_FILE_BYTES = 2 * 1024**2 + 40


@pytest.mark.parametrize("byte_count", [40, MAX_FILE_BYTES])
def test_download_returns_the_uploaded_bytes(client, account, byte_count):
    content = b"\xff" * byte_count

    upload_image(client, account, IMAGE_ID, content)

    assert download_image(client, account, IMAGE_ID).content == content


@pytest.mark.parametrize(("byte_count", "expected_status"), [(39, 400), (MAX_FILE_BYTES + 1, 413)])
def test_file_outside_the_size_limits_is_rejected(
    client, account, image_directory, byte_count, expected_status
):
    response = upload_image(client, account, IMAGE_ID, bytes(byte_count))

    assert response.status_code == expected_status
    assert response.json()["detail"].startswith("file must be")
    assert list_files(image_directory) == []


def test_upload_requires_the_file_field(client, account):
    files = {"image": IMAGE_CONTENT}

    response = client.put(f"/images/{IMAGE_ID}", files=files, headers=account.headers)

    assert list_error_locations(response) == [["body", "file"]]


def test_image_id_must_be_a_uuid(client, account):
    assert list_error_locations(upload_image(client, account, "photo.jpg")) == [["path", "id"]]


def test_head_reports_whether_an_image_is_stored(client, account):
    upload_image(client, account, IMAGE_ID)

    assert client.head(f"/images/{IMAGE_ID}", headers=account.headers).status_code == 204
    assert client.head(f"/images/{uuid4()}", headers=account.headers).status_code == 404


def test_repeated_upload_keeps_the_first_content(client, account, image_directory):
    upload_image(client, account, IMAGE_ID)

    response = upload_image(client, account, IMAGE_ID, OTHER_CONTENT)

    assert response.status_code == 204
    assert [path.read_bytes() for path in list_files(image_directory)] == [IMAGE_CONTENT]


def test_image_of_another_account_is_not_found(client, account, other_account):
    upload_image(client, other_account, IMAGE_ID)

    assert download_image(client, account, IMAGE_ID).status_code == 404


def test_equal_ids_in_two_accounts_are_separate_images(client, account, other_account):
    upload_image(client, account, IMAGE_ID)

    upload_image(client, other_account, IMAGE_ID, OTHER_CONTENT)

    assert download_image(client, account, IMAGE_ID).content == IMAGE_CONTENT
    assert download_image(client, other_account, IMAGE_ID).content == OTHER_CONTENT


def test_concurrent_uploads_cannot_exceed_the_quota(create_client, account, image_directory):
    client = create_client(image_quota_bytes=2 * len(IMAGE_CONTENT))

    status_codes = send_concurrently(lambda: upload_image(client, account, uuid4()), 5)

    assert status_codes == [204, 204, 413, 413, 413]
    assert len(list_files(image_directory)) == 2


def test_quota_is_per_account(create_client, account, other_account):
    client = create_client(image_quota_bytes=len(IMAGE_CONTENT))
    upload_image(client, other_account, uuid4())

    assert upload_image(client, account, IMAGE_ID).status_code == 204


def test_repeated_upload_succeeds_at_the_quota(create_client, account):
    client = create_client(image_quota_bytes=len(IMAGE_CONTENT))
    upload_image(client, account, IMAGE_ID)

    assert upload_image(client, account, IMAGE_ID).status_code == 204


@pytest.mark.parametrize(
    "failing_function",
    ["tempfile.SpooledTemporaryFile.rollover", "os.fsync", "pathlib.Path.replace"],
)
def test_full_disk_returns_507_and_stores_nothing(
    client, account, database, image_directory, monkeypatch, failing_function
):
    monkeypatch.setattr(failing_function, Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = upload_image(client, account, IMAGE_ID, bytes(MAX_FILE_BYTES))

    assert response.status_code == 507
    assert list_files(image_directory) == []
    assert count_rows(database, CardImage) == 0


# Starlette leaves the file of an incomplete part to its finalizer, which closes it and warns.
@pytest.mark.filterwarnings("ignore:Unclosed file:ResourceWarning")
def test_truncated_multipart_body_stores_nothing(client, account, image_directory):
    headers = {**account.headers, "Content-Type": "multipart/form-data; boundary=boundary"}
    part_header = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

    response = client.put(
        f"/images/{IMAGE_ID}", content=part_header + IMAGE_CONTENT, headers=headers
    )

    assert response.is_client_error
    assert list_files(image_directory) == []


def test_upload_replaces_a_file_without_a_row(client, account, image_storage):
    path = image_storage.get_path(account.id, IMAGE_ID)
    path.parent.mkdir(parents=True)
    path.write_bytes(OTHER_CONTENT)

    upload_image(client, account, IMAGE_ID)

    assert download_image(client, account, IMAGE_ID).content == IMAGE_CONTENT


def test_upload_restores_the_missing_file_of_a_row(client, account, image_storage):
    upload_image(client, account, IMAGE_ID)
    image_storage.delete_file(account.id, IMAGE_ID)

    upload_image(client, account, IMAGE_ID)

    assert download_image(client, account, IMAGE_ID).content == IMAGE_CONTENT


def test_file_deleted_during_a_download_is_not_found(client, account, monkeypatch):
    upload_image(client, account, IMAGE_ID)
    monkeypatch.setattr("aiofiles.open", Mock(side_effect=FileNotFoundError))

    assert download_image(client, account, IMAGE_ID).status_code == 404
