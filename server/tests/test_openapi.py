import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis.strategies import one_of

from app.config import SERVER_DIRECTORY
from app.main import create_app
from dev.fake_generator import FakeCardGenerator
from tests.support import run_uvicorn

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def test_openapi_file_is_current():
    committed_schema = json.loads(OPENAPI_PATH.read_bytes())

    assert committed_schema == create_app().openapi(), "Run python -m dev.export_openapi"


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_cause_no_server_error(account, mailer, operation):
    app = create_app(mailer=mailer, card_generator=FakeCardGenerator())
    cases = one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode])

    @seed(1)
    @settings(
        max_examples=10, database=None, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(case=cases)
    def check_responses(base_url, case):
        assert case.call(base_url=base_url, headers=account.headers).status_code < 500

    with run_uvicorn(app) as address:
        check_responses(f"http://{address}")
