from pydantic import Field

from vitrin.core.schemas import Email, Schema
from vitrin.organizations.schemas import Profile


class ChallengeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SignInResult(Schema):
    token: str
    profile: Profile
