"""Follows renewals and refunds whose store notification never arrived."""

import logging
from datetime import timedelta

from sqlalchemy import or_, select

from apto.clock import get_current_time
from apto.database import Database
from apto.errors import ApiError
from apto.subscriptions.models import StorePurchase
from apto.subscriptions.service import store_purchase
from apto.subscriptions.stores.types import StoreVerifiers

logger = logging.getLogger(__name__)

RECHECK_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed payment, and Google stops answering, this long after expiry.
MAX_TIME_SINCE_EXPIRY = timedelta(days=60)


def recheck_purchases(database: Database, store_verifiers: StoreVerifiers) -> None:
    now = get_current_time()
    has_expired_since_check = StorePurchase.expires_at.between(StorePurchase.checked_at, now)
    statement = select(StorePurchase).where(
        StorePurchase.expires_at > now - MAX_TIME_SINCE_EXPIRY,
        or_(has_expired_since_check, StorePurchase.checked_at < now - RECHECK_INTERVAL),
    )
    with database.begin() as session:
        purchases = session.scalars(statement).all()

    for purchase in purchases:
        checked_at = get_current_time()
        try:
            state = store_verifiers[purchase.store].fetch_purchase(purchase.reference)
        except ApiError as error:
            logger.warning("Could not recheck purchase %s: %s", purchase.id, error)
            continue
        with database.begin() as session:
            store_purchase(session, store=purchase.store, state=state, checked_at=checked_at)
