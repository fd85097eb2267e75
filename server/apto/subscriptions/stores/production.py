from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from google.oauth2.service_account import Credentials
from pydantic import FilePath
from pydantic_settings import BaseSettings

from apto.subscriptions.stores.apple import AppleEnvironment, AppleVerifier
from apto.subscriptions.stores.google import GoogleVerifier
from apto.subscriptions.stores.types import StoreVerifiers


class StoreSettings(BaseSettings):
    app_bundle_id: str = "app.apto.dele"
    accept_test_purchases: bool = False
    apple_app_id: int
    apple_issuer_id: str
    apple_key_id: str
    apple_private_key_path: FilePath
    apple_root_certificate_path: FilePath
    google_service_account_path: FilePath


def create_apple_environment(settings: StoreSettings, environment: Environment) -> AppleEnvironment:
    signature_verifier = SignedDataVerifier(
        root_certificates=[settings.apple_root_certificate_path.read_bytes()],
        enable_online_checks=True,
        environment=environment,
        bundle_id=settings.app_bundle_id,
        app_apple_id=settings.apple_app_id,
    )
    api_client = AppStoreServerAPIClient(
        signing_key=settings.apple_private_key_path.read_bytes(),
        key_id=settings.apple_key_id,
        issuer_id=settings.apple_issuer_id,
        bundle_id=settings.app_bundle_id,
        environment=environment,
    )
    return AppleEnvironment(environment.value, signature_verifier, api_client)


def create_store_verifiers(settings: StoreSettings) -> StoreVerifiers:
    # Never add XCODE or LOCAL_TESTING: Apple's library skips the signature check for them.
    environments = [Environment.PRODUCTION, *([Environment.SANDBOX] if settings.accept_test_purchases else [])]
    return {
        "apple": AppleVerifier([create_apple_environment(settings, environment) for environment in environments]),
        "google": GoogleVerifier(
            Credentials.from_service_account_file(settings.google_service_account_path),
            package_name=settings.app_bundle_id,
            accepts_test_purchases=settings.accept_test_purchases,
        ),
    }
