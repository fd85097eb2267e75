"""The worker with the stand-in store: celery --app dev.worker worker"""

from apto.jobs import create_worker
from dev.settings import DevSettings
from dev.stand_ins.stores import STAND_IN_STORE_VERIFIERS

app = create_worker(DevSettings(), STAND_IN_STORE_VERIFIERS)
