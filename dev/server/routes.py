"""Routes that the preview's control panel and the end-to-end tests use to set up a state."""

import secrets
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Request
from pydantic import Field
from sqlmodel import select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.fake_model import Behaviour
from dev.server.seed import Scenario, get_local_time_zone, seed_practice
from dev.server.settings import LOGINS
from stillnote.auth.models import SignInSession, User
from stillnote.clock import get_current_time
from stillnote.dependencies import Context, Database
from stillnote.errors import NotFoundError
from stillnote.schemas import ApiModel, Email, Timestamp

router = APIRouter(prefix="/dev")


class PracticeRequest(ApiModel):
    scenario: Scenario = Scenario.FULL
    now: Timestamp = Field(default_factory=get_current_time)
    time_zone: ZoneInfo = Field(default_factory=get_local_time_zone)


class PracticeResponse(ApiModel):
    email: str
    password: str
    code: str
    practice_id: UUID
    user_id: UUID
    colleague_email: str | None
    client_ids: dict[str, UUID]


class ModelBehaviour(ApiModel):
    behaviour: Behaviour


class UserRequest(ApiModel):
    email: Email


@router.post("/practices")
async def create_dev_practice(body: PracticeRequest, context: Context) -> PracticeResponse:
    now = body.now.astimezone(body.time_zone)
    seeded = await seed_practice(context, body.scenario, now, f".{secrets.token_hex(3)}")
    return PracticeResponse(
        email=seeded.user.email,
        password=LOGINS.password,
        code=LOGINS.code,
        practice_id=seeded.user.practice_id,
        user_id=seeded.user.id,
        colleague_email=seeded.colleague.email if seeded.colleague else None,
        client_ids=seeded.client_ids,
    )


@router.get("/model")
async def get_model_behaviour(request: Request) -> ModelBehaviour:
    return ModelBehaviour(behaviour=request.app.state.fake_model.behaviour)


@router.put("/model", status_code=204)
async def set_model_behaviour(body: ModelBehaviour, request: Request) -> None:
    request.app.state.fake_model.behaviour = body.behaviour


@router.post("/users/expire-sessions", status_code=204)
async def expire_dev_user_sessions(body: UserRequest, database: Database) -> None:
    user = await get_user(database, body.email)
    statement = update(SignInSession).filter_by(user_id=user.id)
    await database.exec(statement.values(expires_at=get_current_time()))
    await database.commit()


@router.post("/users/lock", status_code=204)
async def lock_dev_user(body: UserRequest, database: Database) -> None:
    user = await get_user(database, body.email)
    user.locked_until = get_current_time() + timedelta(minutes=15)
    await database.commit()


@router.post("/users/unlock", status_code=204)
async def unlock_dev_user(body: UserRequest, database: Database) -> None:
    user = await get_user(database, body.email)
    user.locked_until = None
    user.failed_sign_in_count = 0
    await database.commit()


async def get_user(database: AsyncSession, email: str) -> User:
    user = (await database.exec(select(User).filter_by(email=email))).first()
    if user is None:
        raise NotFoundError("user")
    return user
