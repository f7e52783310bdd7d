from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitWindow(SQLModel, table=True):
    """The requests that one client address has made to one group of routes."""

    __tablename__ = "rate_limit_windows"

    route_group: str = Field(primary_key=True)
    client_address: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime = Field(index=True)
