import base64
from uuid import uuid4

from tests.factories import generate_current_code

NEW_PASSWORD = "paperbark river stone"
DEVICE = {"deviceId": "browser-1", "deviceName": "Firefox on Mac"}


def get_token(link):
    return link["url"].partition("#")[2]


def generate_email():
    return f"{uuid4().hex}@example.com"


async def invite_member(web, **fields):
    member = {"displayName": "Mei Tanaka", "email": generate_email()} | fields
    return await web.post("/team", json=member)


async def open_invitation(client, token):
    return await client.post("/invitations/open", json={"token": token})


async def build_acceptance(client, token):
    secret = (await open_invitation(client, token)).json()["authenticatorSecret"]
    return DEVICE | {
        "token": token,
        "password": NEW_PASSWORD,
        "authenticatorSecret": secret,
        "code": generate_current_code(base64.b32decode(secret)),
    }


async def accept_invitation(client, token, **fields):
    acceptance = await build_acceptance(client, token)
    return await client.post("/invitations/accept", json=acceptance | fields)


async def submit_password(client, email, password, kind="web"):
    credentials = {"email": email, "password": password, "kind": kind}
    return await client.post("/auth/login", json=credentials | DEVICE)


async def get_member(web, **fields):
    members = (await web.get("/team")).json()
    return next(member for member in members if fields.items() <= member.items())
