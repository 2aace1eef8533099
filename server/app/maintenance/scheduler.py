from collections.abc import Iterator
from contextlib import contextmanager

from apscheduler.job import Job
from apscheduler.schedulers.background import BackgroundScheduler

from app.dependencies import Services
from app.maintenance.purge import run_purge


@contextmanager
def schedule_purge(services: Services) -> Iterator[Job]:
    """Run the purge at the start of every hour while the context is open."""
    scheduler = BackgroundScheduler(timezone="UTC")
    job = scheduler.add_job(
        lambda: run_purge(services.database, services.image_storage, services.clock()),
        trigger="cron",
        minute=0,
        misfire_grace_time=None,
        name="purge",
    )
    scheduler.start()
    try:
        yield job
    finally:
        scheduler.shutdown()
