"""A certificate chain shaped like Apple's, and an App Store Server API client that signs with it."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.models.StatusResponse import StatusResponse
from appstoreserverlibrary.models.SubscriptionGroupIdentifierItem import SubscriptionGroupIdentifierItem
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from apto.subscriptions.stores.apple import AppleEnvironment, AppleVerifier

BUNDLE_ID = "app.apto.dele"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def get_epoch_ms(days_from_now):
    return int((datetime.now(UTC) + timedelta(days=days_from_now)).timestamp() * 1000)


def issue_certificate(common_name, issuer=None, marker_oid=None):
    """Return (certificate, private key). issuer is such a pair, or None for a self-signed root."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={common_name}")
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (name, key)
    is_authority = marker_oid != LEAF_OID
    now = datetime.now(UTC)
    builder = (
        x509.CertificateBuilder(
            issuer_name, name, key.public_key(), x509.random_serial_number(), now - timedelta(1), now + timedelta(1)
        )
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(x509.KeyUsage(True, False, False, False, False, is_authority, False, False, False), True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), False)
    )
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\5\0"), False)
    return builder.sign(issuer_key, hashes.SHA256()), key


class MockAppStore:
    def __init__(self):
        root = issue_certificate("Test Root")
        intermediate = issue_certificate("Test Intermediate", root, INTERMEDIATE_OID)
        leaf = issue_certificate("Test Leaf", intermediate, LEAF_OID)
        self._chain = [pair[0].public_bytes(serialization.Encoding.DER) for pair in (leaf, intermediate, root)]
        self._signing_key = jwt.Key.load(leaf[1], "ES256")
        self.status = Status.ACTIVE
        self.renewal_info = {"environment": "Production"}
        self.transaction = {
            "originalTransactionId": "1000",
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": "apto.premium.yearly",
            "expiresDate": get_epoch_ms(30),
        }

    def sign_payload(self, payload):
        headers = {"x5c": [base64.b64encode(certificate).decode() for certificate in self._chain]}
        return jwt.encode(payload | {"signedDate": get_epoch_ms(0)}, self._signing_key, "ES256", headers)

    def sign_transaction(self):
        return self.sign_payload(self.transaction)

    def sign_notification(self, notification_type):
        data = {"bundleId": BUNDLE_ID, "appAppleId": 1, "environment": "Production"}
        data["signedTransactionInfo"] = self.sign_transaction()
        return self.sign_payload({"notificationType": notification_type, "data": data})

    def get_all_subscription_statuses(self, transaction_id):
        item = LastTransactionsItem(
            status=self.status,
            originalTransactionId=transaction_id,
            signedTransactionInfo=self.sign_transaction(),
            signedRenewalInfo=self.sign_payload(self.renewal_info),
        )
        return StatusResponse(data=[SubscriptionGroupIdentifierItem(lastTransactions=[item])])

    def create_verifier(self):
        signature_verifier = SignedDataVerifier([self._chain[-1]], False, Environment.PRODUCTION, BUNDLE_ID, 1)
        return AppleVerifier([AppleEnvironment("Production", signature_verifier, self)])
