from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Australia/Sydney")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
