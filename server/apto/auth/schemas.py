from typing import Annotated

from pydantic import AfterValidator, BaseModel, EmailStr, Field, StringConstraints

from apto.schemas import UiLanguage

Email = Annotated[EmailStr, AfterValidator(str.lower), Field(max_length=254)]
RawDeviceId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9-]{8,64}$")]


class CodeRequest(BaseModel):
    email: Email
    ui_language: UiLanguage


class CodeResponse(BaseModel):
    resend_after_seconds: int


class VerifyRequest(BaseModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class RefreshRequest(BaseModel):
    refresh_token: str = Field(max_length=1000)


class SessionResponse(BaseModel):
    account_id: str
    email: str
    access_token: str
    refresh_token: str
