"""Operator commands: python -m app.cli COMMAND."""

import argparse
import sys
from contextlib import closing

from sqlalchemy.exc import DBAPIError

from app.clock import get_system_time
from app.config import DatabaseConfig, load_config
from app.database import Database
from app.images.storage import ImageStorage
from app.library.loader import load_library_decks
from app.maintenance.purge import run_purge
from app.maintenance.restore import rotate_all_sync_epochs


def load_library(config: DatabaseConfig) -> str:
    """Insert or update the decks in library_decks/."""
    with closing(Database(config)) as database, database.begin_transaction() as session:
        return f"Library decks loaded: {load_library_decks(session)}"


def purge_data(config: DatabaseConfig) -> str:
    """Delete expired tombstones, unreferenced images and expired sessions now."""
    storage = ImageStorage(config.image_directory)
    with closing(Database(config)) as database:
        has_run = run_purge(database, storage, get_system_time())
    return "Purge finished" if has_run else "Another process is running the purge"


def rotate_epochs(config: DatabaseConfig) -> str:
    """After restoring a backup, make every device upload what the backup lacks."""
    with closing(Database(config)) as database, database.begin_transaction() as session:
        return f"Accounts updated: {rotate_all_sync_epochs(session, get_system_time())}"


COMMANDS = {"load-library": load_library, "purge": purge_data, "rotate-sync-epoch": rotate_epochs}


def main(arguments: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(prog="python -m app.cli")
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, command in COMMANDS.items():
        subparsers.add_parser(name, help=command.__doc__)
    command = COMMANDS[parser.parse_args(arguments).command]
    try:
        print(command(load_config(DatabaseConfig)))
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"The command failed on the database at DATABASE_URL: {reason}")


if __name__ == "__main__":
    main()
