"""Run one SQL statement and print its rows as JSON: run_query.py DATABASE_URL SQL [PARAMETER...]"""

import json
import sys

import psycopg
from psycopg.rows import dict_row

database_url, statement, *parameters = sys.argv[1:]
with psycopg.connect(database_url, autocommit=True, row_factory=dict_row) as connection:
    cursor = connection.execute(statement, parameters or None)
    print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))
