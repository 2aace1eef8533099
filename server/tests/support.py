import socket
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from threading import Thread

import uvicorn
from sqlmodel import SQLModel, func, select, text

# Bounds every wait, so that a defect fails its test instead of blocking the suite.
TIMEOUT_SECONDS = 20


class FakeClock:
    def __init__(self):
        # The date is real because PyJWT compares a token's exp claim with the system time.
        self.now = datetime.now(UTC).replace(hour=12, minute=0, second=0, microsecond=0)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"


def send_concurrently(send_request, request_count):
    """Call send_request from request_count threads and return the sorted status codes."""
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return sorted(future.result().status_code for future in futures)


@contextmanager
def run_uvicorn(app):
    """Serve app on a loopback port and yield its host and port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        address = f"127.0.0.1:{listener.getsockname()[1]}"
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield address
        finally:
            server.should_exit = True
            thread.join()


def find_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def list_error_locations(response):
    return [error["loc"] for error in response.json()["detail"]]


def count_rows(database, model):
    with database.begin_transaction() as session:
        return session.exec(select(func.count()).select_from(model)).one()


def dump_database(database):
    """Return every row of every table as one string."""
    with database.begin_transaction() as session:
        tables = SQLModel.metadata.sorted_tables
        return str([tuple(row) for table in tables for row in session.exec(table.select())])


def list_backend_pids(database, condition):
    """Return the other connections to the test database that match the SQL condition."""
    query = text(f"""
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid() AND {condition}
    """)
    with database.begin_transaction() as session:
        return session.exec(query).scalars().all()


def terminate_backends(database, pids):
    with database.begin_transaction() as session:
        for pid in pids:
            session.exec(select(func.pg_terminate_backend(pid, TIMEOUT_SECONDS * 1000)))
