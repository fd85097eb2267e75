from fastapi import APIRouter

from apto.auth.dependencies import CurrentAccountId
from apto.clock import get_current_time
from apto.resources import AppResources
from apto.sync import service
from apto.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def exchange_events(body: SyncRequest, resources: AppResources, account_id: CurrentAccountId) -> SyncResponse:
    """Appends the pushed events, then returns one page of the account's log after the cursor. Safe to repeat."""
    if body.events:
        appended_count = await resources.database.run_transaction(
            service.append_events, account_id=account_id, events=body.events, now=get_current_time()
        )
        if appended_count:
            await resources.events.publish_event("sync_changed", [account_id])
    return await resources.database.run_transaction(service.list_events, account_id=account_id, cursor=body.cursor)
