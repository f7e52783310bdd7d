from uuid import UUID

from sqlmodel import Field, SQLModel


class Device(SQLModel, table=True):
    """The name of an audit event's `device_id`. It outlasts the device's sign-in sessions."""

    __tablename__ = "devices"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    id: str = Field(primary_key=True)
    name: str
