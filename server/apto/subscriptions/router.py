from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from apto.auth.dependencies import CurrentCaller
from apto.clock import get_current_time
from apto.resources import AppResources, Resources
from apto.subscriptions import service
from apto.subscriptions.recheck import recheck_purchase
from apto.subscriptions.schemas import AppleNotification, EntitlementResponse, GoogleNotification, ProofRequest
from apto.subscriptions.stores.types import Store

PROOFS_PER_DEVICE_LIMIT = "20/minute"

router = APIRouter(prefix="/subscriptions", tags=["subscriptions"])


@router.get("/entitlement")
async def get_entitlement(resources: AppResources, caller: CurrentCaller) -> EntitlementResponse:
    return await resources.database.run_transaction(service.get_entitlement, caller=caller, now=get_current_time())


@router.post("/verify")
async def verify_purchase(body: ProofRequest, resources: AppResources, caller: CurrentCaller) -> EntitlementResponse:
    await resources.rate_limiter.record_hit(PROOFS_PER_DEVICE_LIMIT, "proofs", caller.device_id)
    verifier, now = resources.store_verifiers[body.store], get_current_time()
    state = await run_in_threadpool(verifier.verify_proof, body.proof)
    entitlement, has_changed = await resources.database.run_transaction(
        service.claim_purchase, caller=caller, store=body.store, state=state, now=now
    )
    if state.needs_acknowledgement:
        await run_in_threadpool(verifier.acknowledge_purchase, state)
    if has_changed:
        await resources.events.publish_event("entitlement_changed", caller.recipient_ids)
    return entitlement


async def apply_notification(resources: Resources, store: Store, payload: str) -> None:
    """Ask the store for the current state, so that a forged, repeated or late notification changes nothing."""
    database, store_verifiers = resources.database, resources.store_verifiers
    reference = await run_in_threadpool(store_verifiers[store].read_notification, payload)
    if reference is None:
        return
    if purchase := await database.run_transaction(service.find_purchase, store=store, reference=reference):
        recipient_ids = await run_in_threadpool(recheck_purchase, database, store_verifiers, purchase)
        await resources.events.publish_event("entitlement_changed", recipient_ids)


@router.post("/notifications/apple", status_code=204)
async def receive_apple_notification(body: AppleNotification, resources: AppResources) -> None:
    await apply_notification(resources, "apple", body.signed_payload)


@router.post("/notifications/google", status_code=204)
async def receive_google_notification(body: GoogleNotification, resources: AppResources) -> None:
    await apply_notification(resources, "google", body.message.data)
