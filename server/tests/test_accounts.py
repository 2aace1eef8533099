import pytest

from app.accounts.models import Account
from tests.api import refresh_session, sign_in, sign_up
from tests.builders import build_credentials, generate_base64
from tests.support import count_rows, dump_database, list_error_locations, send_concurrently


def test_signup_returns_the_account_with_a_lower_case_email(client):
    response = sign_up(client, build_credentials("Learner@Example.com"))

    assert response.status_code == 201
    assert response.json()["account"]["email"] == "learner@example.com"


def test_signup_starts_a_session(client, account):
    assert refresh_session(client, account).status_code == 200


def test_signup_stores_only_an_argon2_hash_of_the_password(account, database):
    dump = dump_database(database)

    assert "$argon2id$" in dump
    assert account.credentials["password"] not in dump


def test_signup_rejects_a_registered_email_in_any_case(client, account):
    response = sign_up(client, build_credentials(account.email.upper()))

    assert response.status_code == 409


def test_concurrent_signups_create_one_account(client):
    status_codes = send_concurrently(lambda: sign_up(client, build_credentials()), 4)

    assert status_codes == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("email", "learner.example.com", id="email-malformed"),
        pytest.param("email", "learner\0@example.com", id="email-nul"),
        pytest.param("email", "learner" * 50 + "@example.com", id="email-oversized"),
        pytest.param("password", "learner's raw password", id="password-not-derived"),
        pytest.param("password", generate_base64(31), id="password-short"),
    ],
)
def test_signup_rejects_an_invalid_field(client, database, field, value):
    response = sign_up(client, {**build_credentials(), field: value})

    assert response.status_code == 422
    assert list_error_locations(response) == [["body", field]]
    assert "learner" not in response.text
    assert count_rows(database, Account) == 0


def test_signin_returns_the_account(client, account):
    response = sign_in(client, account.credentials)

    assert response.json()["account"]["id"] == str(account.id)


def test_signin_ignores_the_case_of_the_email(client, account):
    response = sign_in(client, {**account.credentials, "email": account.email.upper()})

    assert response.status_code == 200


def test_signin_answers_a_wrong_password_and_an_unknown_email_identically(client, account):
    wrong_password_response = sign_in(client, build_credentials(account.email))
    unknown_email_response = sign_in(client, build_credentials("unknown@example.com"))

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()
