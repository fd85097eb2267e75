from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException, VerificationStatus
from requests import RequestException

from apto.errors import ApiError, ErrorCode
from apto.subscriptions.stores.types import PurchaseState, get_plan

Payload = TypeVar("Payload")


@dataclass(frozen=True)
class AppleEnvironment:
    name: str
    signature_verifier: SignedDataVerifier
    api_client: AppStoreServerAPIClient


class AppleVerifier:
    """A reference is the environment's name and the original transaction id, joined by a colon."""

    def __init__(self, environments: list[AppleEnvironment]) -> None:
        self._environments = {environment.name: environment for environment in environments}

    def _decode_signed_data(self, decode: Callable[[SignedDataVerifier], Payload]) -> tuple[str, Payload]:
        for environment in self._environments.values():
            try:
                return environment.name, decode(environment.signature_verifier)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Apple's OCSP responder is unavailable") from error
        raise ApiError(ErrorCode.INVALID_PROOF, "the data is not signed by Apple for this app and environment")

    def _read_reference(self, signed_transaction: str) -> str:
        environment_name, transaction = self._decode_signed_data(
            lambda verifier: verifier.verify_and_decode_signed_transaction(signed_transaction)
        )
        return f"{environment_name}:{transaction.originalTransactionId}"

    def verify_proof(self, proof: str) -> PurchaseState:
        # A transaction signed before a refund still verifies, so the current state always comes from Apple.
        return self.fetch_purchase(self._read_reference(proof))

    def fetch_purchase(self, reference: str) -> PurchaseState:
        environment_name, transaction_id = reference.split(":")
        environment = self._environments.get(environment_name)
        if environment is None:
            raise ApiError(ErrorCode.INVALID_PROOF, f"environment {environment_name!r} is not accepted")
        try:
            response = environment.api_client.get_all_subscription_statuses(transaction_id)
            items = [item for group in response.data or [] for item in group.lastTransactions or []]
            item = next((item for item in items if item.originalTransactionId == transaction_id), None)
            if item is None:
                raise ApiError(ErrorCode.INVALID_PROOF, "the transaction is not a subscription")
            verifier = environment.signature_verifier
            transaction = verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        except (APIException, RequestException, VerificationException) as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the App Store Server API request failed") from error

        expires_at_ms = max(transaction.expiresDate or 0, renewal.gracePeriodExpiresDate or 0)
        is_withdrawn = transaction.revocationDate is not None or bool(transaction.isUpgraded)
        return PurchaseState(
            reference=reference,
            plan=get_plan(transaction.productId),
            is_active=item.status in (Status.ACTIVE, Status.BILLING_GRACE_PERIOD) and not is_withdrawn,
            expires_at=datetime.fromtimestamp(expires_at_ms / 1000, UTC),
        )

    def acknowledge_purchase(self, purchase: PurchaseState) -> None:
        """Apple has no server-side acknowledgement: the app finishes the transaction."""

    def read_notification(self, payload: str) -> str | None:
        _, notification = self._decode_signed_data(lambda verifier: verifier.verify_and_decode_notification(payload))
        signed_transaction = notification.data.signedTransactionInfo if notification.data else None
        return self._read_reference(signed_transaction) if signed_transaction else None
