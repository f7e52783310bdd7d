"""A request template is a tree of dicts and lists. A location is the keys that lead to a node."""

import json
from copy import deepcopy
from urllib.parse import quote, urlencode

from tests.api.examples import EXAMPLES, OPERATIONS


def get_template(operation_id):
    example = EXAMPLES[operation_id]
    path_parameters = {
        parameter["name"]: f"${parameter['name']}"
        for parameter in OPERATIONS[operation_id].get("parameters", [])
        if parameter["in"] == "path"
    }
    template = {
        "path": path_parameters | example.path,
        "params": example.params,
        "headers": example.headers,
        "json": example.json,
        "content": example.content,
    }
    return {part: value for part, value in template.items() if value}


def walk_tree(node, location=()):
    """Yield the location and the value of every node below `node`."""
    if isinstance(node, dict | list):
        for key, child in node.items() if isinstance(node, dict) else enumerate(node):
            yield (*location, key), child
            yield from walk_tree(child, (*location, key))


def replace_node(tree, location, value):
    copy = deepcopy(tree)
    parent = copy
    for key in location[:-1]:
        parent = parent[key]
    parent[location[-1]] = value
    return copy


def find_placeholders(template):
    """Return the name of each `$name`, by location."""
    return {
        location: value[1:]
        for location, value in walk_tree(template)
        if isinstance(value, str) and value.startswith("$")
    }


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def build_request(http_client, operation_id, parts):
    """Encode `parts` without validating them, so that malformed values reach the server."""
    operation = OPERATIONS[operation_id]
    path = operation["path"].format_map(
        {name: quote(encode_text(value), safe="") for name, value in parts.get("path", {}).items()}
    )
    query = urlencode({name: encode_text(value) for name, value in parts.get("params", {}).items()})
    headers = {name: quote(encode_text(value)) for name, value in parts.get("headers", {}).items()}
    content = parts.get("content")
    if "json" in parts:
        content = json.dumps(parts["json"])
    if content is not None:
        [headers["Content-Type"]] = operation["requestBody"]["content"]
    url = f"{path}?{query}" if query else path
    return http_client.build_request(operation["method"], url, headers=headers, content=content)
