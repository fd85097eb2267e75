import json
from datetime import timedelta
from uuid import uuid4

import httpx

from apto.auth.codes import store_code
from apto.auth.hashing import compute_keyed_hash
from apto.clock import get_current_time

EMAIL = "mei@example.com"
CODE = "123456"
EXPLANATION_BODY = {"ui_language": "en", "grammar_id": "gustar", "question": ""}


class ApiClient(httpx.Client):
    """One phone: a guest until sign_in is called."""

    def __init__(self, base_url, settings, database):
        super().__init__(base_url=base_url, headers={"X-Device-Id": str(uuid4())}, timeout=30)
        self._secret_key = settings.secret_key
        self._database = database

    def insert_code(self, email=EMAIL, age=timedelta()):
        with self._database.begin() as session:
            store_code(
                session,
                email_hash=compute_keyed_hash(self._secret_key, "email", email),
                keyed_code=compute_keyed_hash(self._secret_key, "code", CODE),
                now=get_current_time() - age,
            )

    def verify_code(self, code=CODE, email=EMAIL):
        return self.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=EMAIL):
        self.insert_code(email)
        credentials = self.verify_code(email=email).raise_for_status().json()
        self.headers["Authorization"] = f"Bearer {credentials['access_token']}"
        return credentials

    def remove_access_token(self):
        del self.headers["Authorization"]

    def buy_subscription(self, reference="purchase-1"):
        expires_at = (get_current_time() + timedelta(days=30)).isoformat()
        proof = json.dumps({"reference": reference, "plan": "monthly", "is_active": True, "expires_at": expires_at})
        self.post("/subscriptions/verify", json={"store": "apple", "proof": proof}).raise_for_status()

    def is_premium(self):
        return self.get("/subscriptions/entitlement").json()["is_premium"]

    def post_ai_request(self, route, body, idempotency_key=None, **options):
        headers = {"Idempotency-Key": str(idempotency_key or uuid4())}
        return self.post(f"/ai/{route}", json={"ui_language": "en", **body}, headers=headers, **options)

    def request_explanation(self, **options):
        return self.post_ai_request("explain", EXPLANATION_BODY, **options)

    def spend_uses(self, use_count):
        for _ in range(use_count):
            self.request_explanation().raise_for_status()

    def get_remaining_count(self):
        return self.get("/ai/usage").json()["remaining_count"]

    def sync_events(self, events=(), cursor=0):
        return self.post("/sync", json={"cursor": cursor, "events": list(events)})


def create_event(**changes):
    return {"id": str(uuid4()), "subject_id": "w00001", "occurred_at": 1000, "data": '{"type":"wordDeleted"}'} | changes
