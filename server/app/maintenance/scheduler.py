from collections.abc import Iterator
from contextlib import contextmanager

from apscheduler.schedulers.background import BackgroundScheduler

from app.dependencies import Services
from app.maintenance.purge import run_purge


@contextmanager
def schedule_purge(services: Services) -> Iterator[None]:
    """Run the purge at the start of every hour while the context is open."""
    scheduler = BackgroundScheduler(timezone="UTC")
    scheduler.add_job(
        lambda: run_purge(services.database, services.image_storage, services.clock()),
        trigger="cron",
        minute=0,
        misfire_grace_time=None,
        name="purge",
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
