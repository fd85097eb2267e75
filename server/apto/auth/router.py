from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from apto.auth import accounts, codes, sessions
from apto.auth.dependencies import CurrentCaller
from apto.auth.hashing import compute_keyed_hash
from apto.auth.schemas import CodeRequest, CodeResponse, RefreshRequest, SessionResponse, VerifyRequest
from apto.auth.tokens import decode_token
from apto.clock import get_current_time
from apto.errors import ApiError, ErrorCode
from apto.job_queue import SEND_SIGN_IN_CODE_JOB
from apto.resources import AppResources, ClientAddress, Resources

RESEND_AFTER_SECONDS = 60
RESEND_LIMIT = f"1/{RESEND_AFTER_SECONDS} seconds"
MAILS_PER_EMAIL_LIMIT = "5/hour"
GUESSES_PER_EMAIL_LIMIT = "20/day"

router = APIRouter(tags=["auth"])


async def issue_code(resources: Resources, body: CodeRequest, email_hash: str) -> None:
    code = codes.generate_code()
    await resources.database.run_transaction(
        codes.store_code,
        email_hash=email_hash,
        keyed_code=compute_keyed_hash(resources.settings.secret_key, "code", code),
        now=get_current_time(),
    )
    await run_in_threadpool(
        resources.job_queue.send_task,
        SEND_SIGN_IN_CODE_JOB,
        args=(body.email, code, body.ui_language),
        argsrepr="(redacted)",
        expires=codes.CODE_LIFETIME.total_seconds(),
    )


@router.post("/auth/code")
async def send_code(body: CodeRequest, resources: AppResources, client_address: ClientAddress) -> CodeResponse:
    """The response does not reveal whether the address has an account."""
    settings, rate_limiter = resources.settings, resources.rate_limiter
    email_hash = compute_keyed_hash(settings.secret_key, "email", body.email)
    await rate_limiter.record_hit(settings.code_mails_per_address_limit, "mails_per_address", client_address)
    await rate_limiter.record_hit(RESEND_LIMIT, "resends", email_hash)
    await rate_limiter.record_hit(MAILS_PER_EMAIL_LIMIT, "mails_per_email", email_hash)
    await rate_limiter.record_hit(settings.code_mails_total_limit, "mails_total")

    try:
        await issue_code(resources, body, email_hash)
    except Exception:
        # No mail was sent, so the learner need not wait before asking again.
        await rate_limiter.reset_hits(RESEND_LIMIT, "resends", email_hash)
        raise
    return CodeResponse(resend_after_seconds=RESEND_AFTER_SECONDS)


@router.post("/auth/verify")
async def verify_code(body: VerifyRequest, resources: AppResources, caller: CurrentCaller) -> SessionResponse:
    secret_key, now = resources.settings.secret_key, get_current_time()
    email_hash = compute_keyed_hash(secret_key, "email", body.email)
    await resources.rate_limiter.record_hit(GUESSES_PER_EMAIL_LIMIT, "guesses", email_hash)

    outcome = await resources.database.run_transaction(
        codes.consume_code, email_hash=email_hash, keyed_code=compute_keyed_hash(secret_key, "code", body.code), now=now
    )
    if outcome == "wrong":
        raise ApiError(ErrorCode.WRONG_CODE, "code does not match")
    if outcome == "expired":
        raise ApiError(ErrorCode.EXPIRED_CODE, "code has expired, has been used, or has had too many attempts")
    await resources.rate_limiter.reset_hits(GUESSES_PER_EMAIL_LIMIT, "guesses", email_hash)
    return await resources.database.run_transaction(
        accounts.sign_in, secret_key=secret_key, email=body.email, device_id=caller.device_id, now=now
    )


@router.post("/auth/refresh")
async def refresh_session(body: RefreshRequest, resources: AppResources) -> SessionResponse:
    secret_key = resources.settings.secret_key
    claims = decode_token(secret_key, "refresh", body.refresh_token)
    response = await resources.database.run_transaction(
        sessions.rotate_session, secret_key=secret_key, claims=claims, now=get_current_time()
    )
    if response is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the session has been revoked")
    return response


@router.post("/auth/logout", status_code=204)
async def end_session(body: RefreshRequest, resources: AppResources) -> None:
    claims = decode_token(resources.settings.secret_key, "refresh", body.refresh_token)
    await resources.database.run_transaction(sessions.delete_session, session_id=claims.session_id)


@router.delete("/me", status_code=204)
async def delete_caller(resources: AppResources, caller: CurrentCaller) -> None:
    """Deletes the data of an account or a guest. Store billing continues, and the month's AI use count stays."""
    await resources.database.run_transaction(accounts.delete_caller_data, caller=caller)
