"""The production worker and scheduler: celery --app apto.worker worker, celery --app apto.worker beat"""

from apto.jobs import create_worker
from apto.settings import Settings
from apto.subscriptions.stores.production import StoreSettings, create_store_verifiers

app = create_worker(Settings(), create_store_verifiers(StoreSettings()))
