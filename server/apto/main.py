"""The production API: uvicorn apto.main:app"""

from apto.application import create_app
from apto.settings import Settings
from apto.subscriptions.stores.production import StoreSettings, create_store_verifiers

app = create_app(Settings(), create_store_verifiers(StoreSettings()))
