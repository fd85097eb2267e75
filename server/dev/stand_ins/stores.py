from pydantic import TypeAdapter, ValidationError

from apto.errors import ApiError, ErrorCode
from apto.subscriptions.stores.types import PurchaseState, StoreVerifiers


class StandInStoreVerifier:
    """Accepts the proofs of the app's subscription fake, which are PurchaseState as JSON."""

    def verify_proof(self, proof: str) -> PurchaseState:
        try:
            return TypeAdapter(PurchaseState).validate_json(proof)
        except ValidationError as error:
            raise ApiError(ErrorCode.INVALID_PROOF, "proof is not a stand-in purchase") from error

    def fetch_purchase(self, reference: str) -> PurchaseState:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the stand-in store keeps its purchases in the app")

    def acknowledge_purchase(self, purchase: PurchaseState) -> None:
        """A stand-in purchase needs no acknowledgement."""

    def read_notification(self, payload: str) -> str | None:
        return None


STAND_IN_STORE_VERIFIERS: StoreVerifiers = {"apple": StandInStoreVerifier(), "google": StandInStoreVerifier()}
