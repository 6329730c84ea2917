"""Creates or drops the PostgreSQL database that DATABASE_URL names."""

import argparse
import os
import sys

import psycopg
from psycopg import conninfo, sql


def create_database(database_url: str, name: str) -> None:
    try:
        psycopg.connect(database_url).close()
    except psycopg.OperationalError:
        # Only a missing database needs the CREATEDB privilege.
        run_maintenance_statement(database_url, sql.SQL("CREATE DATABASE {}"), name)


def drop_database(database_url: str, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    run_maintenance_statement(database_url, statement, name)


def run_maintenance_statement(database_url: str, statement: sql.SQL, name: str) -> None:
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(name)))


def main() -> None:
    commands = {"create": create_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=commands)
    command = commands[parser.parse_args().command]
    database_url = os.environ["DATABASE_URL"]
    try:
        command(database_url, str(conninfo.conninfo_to_dict(database_url)["dbname"]))
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])


if __name__ == "__main__":
    main()
