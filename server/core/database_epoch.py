"""An opaque value that changes when the database is restored, and survives ordinary restarts."""

import hashlib
import time
from functools import lru_cache

from django.contrib.contenttypes.models import ContentType
from django.db.models import BigIntegerField, Func, TextField, Value
from django.db.models.functions import Left

# Changes with a new cluster.
SYSTEM_ID = Func(template="(pg_control_system()).system_identifier", output_field=BigIntegerField())
# Changes with point-in-time recovery or a failover. A WAL file's name starts with it.
TIMELINE_ID = Left(
    Func(Func(function="pg_current_wal_lsn"), function="pg_walfile_name", output_field=TextField()),
    8,
)
# Changes when pg_restore creates the table again, or VACUUM FULL rewrites it.
TABLE_FILE_ID = Func(
    Value("django_migrations"), function="pg_relation_filenode", output_field=BigIntegerField()
)


def get_database_epoch() -> str:
    """Each process reads the epoch at most once a second, which is less than a restore takes."""
    return read_database_epoch(int(time.monotonic()))


@lru_cache(maxsize=1)
def read_database_epoch(cache_key: int) -> str:
    # The ORM selects only from a table, and this one is never empty.
    row = ContentType.objects.values_list(SYSTEM_ID, TIMELINE_ID, TABLE_FILE_ID)[0]
    return hashlib.sha256(repr(row).encode()).hexdigest()[:16]
