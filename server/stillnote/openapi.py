"""Write the API's OpenAPI document: `python -m stillnote.openapi PATH`."""

import json
from pathlib import Path

import typer

from stillnote.app import create_api


def write_openapi_document(output_path: Path) -> None:
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    typer.run(write_openapi_document)
