import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.client import EMAIL
from tests.support.waiting import wait_until


def request_code(client, email=EMAIL, ui_language="en"):
    return client.post("/auth/code", json={"email": email, "ui_language": ui_language})


def wait_for_mail(mail_sink, recipient):
    return wait_until(lambda: [mail for mail in mail_sink.messages if mail.recipient == recipient])[0]


@pytest.mark.usefixtures("worker")
def test_mailed_code_signs_in(client, mail_sink):
    request_code(client, "lin@example.com")
    code = re.search(r"\d{6}", wait_for_mail(mail_sink, "lin@example.com").body)[0]

    assert client.verify_code(code, "lin@example.com").json()["email"] == "lin@example.com"


@pytest.mark.usefixtures("worker")
@pytest.mark.parametrize(
    ("ui_language", "expected_text"),
    [("zh-Hant", "驗證碼"), ("zh-Hans", "验证码"), ("ja", "確認コード"), ("en", "sign-in code")],
)
def test_mail_is_in_the_interface_language(client, mail_sink, ui_language, expected_text):
    recipient = f"{ui_language.lower()}@example.com"

    request_code(client, recipient, ui_language)

    assert expected_text in wait_for_mail(mail_sink, recipient).subject


def test_address_is_case_insensitive(client):
    client.insert_code()

    assert client.verify_code(email="Mei@Example.COM").json()["email"] == EMAIL


def test_accented_address_is_a_different_account(create_client):
    first_credentials = create_client().sign_in("jose@example.com")

    assert create_client().sign_in("josé@example.com")["account_id"] != first_credentials["account_id"]


def test_address_with_a_header_line_is_rejected(client):
    assert request_code(client, f"{EMAIL}\r\nBcc: other@example.com").status_code == 422


def test_wrong_code_is_rejected(client):
    client.insert_code()

    assert client.verify_code("000000").json()["code"] == "wrong_code"


def test_code_expires_after_ten_minutes(client):
    client.insert_code(age=timedelta(minutes=10))

    assert client.verify_code().json()["code"] == "expired_code"


def test_code_works_once(client):
    client.sign_in()

    assert client.verify_code().json()["code"] == "expired_code"


def test_concurrent_guesses_get_five_attempts(client):
    client.insert_code()

    with ThreadPoolExecutor(15) as executor:
        responses = list(executor.map(client.verify_code, ["000000"] * 15))

    assert [response.json()["code"] for response in responses].count("wrong_code") == 5


def test_guessing_across_codes_returns_429(client):
    for _ in range(20):
        client.verify_code("000000")
    client.insert_code()

    assert client.verify_code().status_code == 429


def test_second_mail_within_a_minute_returns_429(client):
    request_code(client)

    assert request_code(client).status_code == 429


def test_mail_to_many_recipients_from_one_address_returns_429(start_api, create_client):
    client = create_client(start_api(code_mails_per_address_limit="2/hour"))

    status_codes = [request_code(client, f"user{index}@example.com").status_code for index in range(3)]

    assert status_codes == [200, 200, 429]


def test_many_new_devices_from_one_address_return_429(start_api, create_client):
    url = start_api(new_devices_per_address_limit="2/hour")

    assert [create_client(url).get("/ai/usage").status_code for _ in range(3)] == [200, 200, 429]
