"""The API with the stand-in store: uvicorn dev.api:app"""

from apto.application import create_app
from dev.settings import DevSettings
from dev.stand_ins.stores import STAND_IN_STORE_VERIFIERS

app = create_app(DevSettings(), STAND_IN_STORE_VERIFIERS)
