"""Follows renewals, refunds and completed payments by asking the store for a purchase's current state."""

import logging
from datetime import timedelta

from sqlalchemy import or_, select

from apto.clock import get_current_time
from apto.database import Database
from apto.errors import ApiError
from apto.subscriptions.models import StorePurchase
from apto.subscriptions.service import list_recipient_ids, store_purchase
from apto.subscriptions.stores.types import StoreVerifiers

logger = logging.getLogger(__name__)

RECHECK_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed payment, and Google rejects the token, this long after expiry.
MAX_TIME_SINCE_EXPIRY = timedelta(days=60)


def recheck_purchase(database: Database, store_verifiers: StoreVerifiers, purchase: StorePurchase) -> list[str]:
    """Store the current state of purchase. If it changed, return the ids of its devices and its account."""
    verifier, checked_at = store_verifiers[purchase.store], get_current_time()
    state = verifier.fetch_purchase(purchase.reference)
    with database.begin() as session:
        stored_purchase = store_purchase(session, store=purchase.store, state=state, checked_at=checked_at)
        recipient_ids = list_recipient_ids(session, purchase=stored_purchase)
    if state.needs_acknowledgement:
        verifier.acknowledge_purchase(state)
    has_changed = (state.is_active, state.expires_at) != (purchase.is_active, purchase.expires_at)
    return recipient_ids if has_changed else []


def recheck_due_purchases(database: Database, store_verifiers: StoreVerifiers) -> list[str]:
    """Covers store notifications that never arrived. Return the ids of the devices and accounts to notify."""
    now = get_current_time()
    has_expired_since_check = StorePurchase.expires_at.between(StorePurchase.checked_at, now)
    statement = select(StorePurchase).where(
        StorePurchase.expires_at > now - MAX_TIME_SINCE_EXPIRY,
        or_(has_expired_since_check, StorePurchase.checked_at < now - RECHECK_INTERVAL),
    )
    with database.begin() as session:
        purchases = session.scalars(statement).all()

    recipient_ids = []
    for purchase in purchases:
        try:
            recipient_ids += recheck_purchase(database, store_verifiers, purchase)
        except ApiError as error:
            logger.warning("Could not recheck purchase %s: %s", purchase.id, error)
    return recipient_ids
