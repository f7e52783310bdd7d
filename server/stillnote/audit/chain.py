import hmac
import json
from collections.abc import Mapping
from datetime import UTC
from typing import Any

INITIAL_MAC = b""


def compute_event_mac(audit_key: bytes, previous_mac: bytes, event: Mapping[str, Any]) -> bytes:
    """Return the HMAC of `previous_mac` and of every column of `event` except `mac`."""
    message = json.dumps(
        [
            previous_mac.hex(),
            str(event["practice_id"]),
            event["sequence"],
            str(event["id"]),
            str(event["user_id"]),
            event["device_id"],
            event["action"],
            event["entity"],
            str(event["entity_id"]),
            str(event["client_id"]),
            event["at"].astimezone(UTC).isoformat(),
            event["recorded_at"].astimezone(UTC).isoformat(),
        ]
    )
    return hmac.digest(audit_key, message.encode(), "sha256")
