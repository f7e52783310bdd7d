from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stillnote.appointments import service
from stillnote.appointments.schemas import (
    CalendarAppointment,
    CalendarRange,
    CancelAppointmentRequest,
    ChangedAppointments,
    CreateAppointmentRequest,
    UpdateAppointmentRequest,
)
from stillnote.dependencies import Database, WebCaller

router = APIRouter(prefix="/appointments", tags=["calendar"])


@router.get("")
async def list_appointments(
    database: Database, caller: WebCaller, calendar_range: Annotated[CalendarRange, Query()]
) -> list[CalendarAppointment]:
    return await service.list_appointments(database, caller, calendar_range)


@router.post("", status_code=201)
async def create_appointments(
    database: Database, caller: WebCaller, request: CreateAppointmentRequest
) -> ChangedAppointments:
    return await service.create_appointments(database, caller, request)


@router.put("/{appointment_id}")
async def update_appointments(
    database: Database, caller: WebCaller, appointment_id: UUID, request: UpdateAppointmentRequest
) -> ChangedAppointments:
    return await service.update_appointments(database, caller, appointment_id, request)


@router.post("/{appointment_id}/cancel")
async def cancel_appointments(
    database: Database, caller: WebCaller, appointment_id: UUID, request: CancelAppointmentRequest
) -> ChangedAppointments:
    return await service.cancel_appointments(database, caller, appointment_id, request.scope)
