"""The serving role reads and writes rows. Only the migration role owns or alters tables."""

from sqlalchemy import Connection, NullPool, create_engine, text

from stillnote.database import parse_database_url
from stillnote.migration import upgrade_database
from stillnote.operations.errors import OperationError

GRANT_STATEMENTS = (
    "REVOKE ALL ON ALL TABLES IN SCHEMA public FROM {role}",
    "GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO {role}",
    "REVOKE UPDATE, DELETE ON audit_events, addenda FROM {role}",
    "REVOKE INSERT, UPDATE, DELETE ON alembic_version FROM {role}",
    # A temporary table could shadow a table that a trigger function reads.
    "REVOKE TEMPORARY ON DATABASE {database} FROM PUBLIC",
)

# The owner of the table can disable its triggers; the owner of its schema or database can drop it.
# pg_has_role is true for a superuser.
CAN_ALTER_AUDIT_TABLE_QUERY = text("""
    SELECT pg_has_role(:role, relowner, 'MEMBER')
        OR pg_has_role(:role, nspowner, 'MEMBER')
        OR pg_has_role(:role, datdba, 'MEMBER')
        OR has_table_privilege(:role, pg_class.oid, 'UPDATE, DELETE, TRUNCATE, TRIGGER')
    FROM pg_class
    JOIN pg_namespace ON pg_namespace.oid = relnamespace
    JOIN pg_database ON datname = current_database()
    WHERE pg_class.oid = 'audit_events'::regclass
""")


def migrate_database(migration_database_url: str, serving_database_url: str) -> None:
    with connect_database(serving_database_url) as connection:
        serving_role = get_current_role(connection)
    with connect_database(migration_database_url) as connection:
        if get_current_role(connection) == serving_role:
            raise OperationError(
                f"MIGRATION_DATABASE_URL and DATABASE_URL both use role {serving_role}. "
                "Give DATABASE_URL a role that owns nothing; see docs/deployment.md."
            )
    upgrade_database(migration_database_url)
    with connect_database(migration_database_url) as connection:
        grant_serving_privileges(connection, serving_role)
        connection.commit()


def grant_serving_privileges(connection: Connection, role: str) -> None:
    quote = connection.dialect.identifier_preparer.quote_identifier
    database = connection.execute(text("SELECT current_database()")).scalar_one()
    for statement in GRANT_STATEMENTS:
        connection.exec_driver_sql(statement.format(role=quote(role), database=quote(database)))


def can_alter_audit_table(connection: Connection, role: str) -> bool:
    return bool(connection.execute(CAN_ALTER_AUDIT_TABLE_QUERY, {"role": role}).scalar_one())


def get_current_role(connection: Connection) -> str:
    return str(connection.execute(text("SELECT current_user")).scalar_one())


def connect_database(database_url: str) -> Connection:
    return create_engine(parse_database_url(database_url), poolclass=NullPool).connect()
