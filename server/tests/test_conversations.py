import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from dev.stand_ins.model import ModelBehaviour
from tests.support.waiting import wait_until

CONVERSATION_ID = str(uuid4())


def send_turn(client, text, idempotency_key=None, **changes):
    body = {"conversation_id": CONVERSATION_ID, "card_id": "a1-oral-3-1", "exam_attempt_id": None, "text": text}
    return client.post_ai_request("conversation", body | changes, idempotency_key)


def request_report(client):
    return client.post_ai_request("conversation/report", {"conversation_id": CONVERSATION_ID})


def start_exam_tasks(client, card_ids, text="Hola."):
    exam_attempt_id = str(uuid4())
    for card_id in card_ids:
        send_turn(
            client, text, conversation_id=str(uuid4()), card_id=card_id, exam_attempt_id=exam_attempt_id
        ).raise_for_status()


def list_prompted_learner_texts(model):
    turns = json.loads(model.requests[-1]["messages"][1]["content"])["turns"]
    return [turn["text"] for turn in turns if turn["role"] == "learner"]


def test_whole_conversation_with_its_report_costs_one_use(client):
    for text in (None, "Hola.", "Soy de Taipéi."):
        send_turn(client, text).raise_for_status()
    request_report(client).raise_for_status()

    assert client.get_remaining_count() == 4


def test_conversation_started_with_the_last_use_reaches_its_report(client):
    client.spend_uses(4)

    responses = [send_turn(client, None), send_turn(client, "Hola."), request_report(client)]

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_tasks_of_one_mock_exam_cost_one_use(client):
    start_exam_tasks(client, ["a1-oral-1-1", "a1-oral-2-1", "a1-oral-3-1"])

    assert client.get_remaining_count() == 4


def test_repeated_task_of_a_mock_exam_costs_another_use(client):
    start_exam_tasks(client, ["a1-oral-1-1", "a1-oral-1-2"])

    assert client.get_remaining_count() == 3


def test_restarting_an_unanswered_task_of_a_mock_exam_costs_nothing(client):
    start_exam_tasks(client, ["a1-oral-1-1", "a1-oral-1-1"], text=None)

    assert client.get_remaining_count() == 4


def test_concurrent_starts_of_one_mock_exam_cost_one_use(client, model):
    model.behaviour = ModelBehaviour(delay_seconds=0.5)
    exam_attempt_id = str(uuid4())

    with ThreadPoolExecutor() as executor:
        for _ in range(2):
            executor.submit(send_turn, client, None, conversation_id=str(uuid4()), exam_attempt_id=exam_attempt_id)

    assert client.get_remaining_count() == 4


def test_deletion_during_a_turn_leaves_no_conversation(client, model):
    model.behaviour = ModelBehaviour(delay_seconds=1)

    with ThreadPoolExecutor() as executor:
        executor.submit(send_turn, client, "Hola.")
        wait_until(lambda: model.requests)
        client.delete("/me")

    assert request_report(client).status_code == 404


def test_failed_turn_is_not_stored(client, model):
    send_turn(client, None)
    model.behaviour = ModelBehaviour(outcome="unavailable")
    send_turn(client, "Hola.")
    model.behaviour = ModelBehaviour()

    send_turn(client, "Hola.")

    assert list_prompted_learner_texts(model) == ["Hola."]


def test_replayed_turn_is_stored_once(client, model):
    idempotency_key = uuid4()
    send_turn(client, "Hola.", idempotency_key)
    send_turn(client, "Hola.", idempotency_key)

    send_turn(client, "Adiós.")

    assert list_prompted_learner_texts(model) == ["Hola.", "Adiós."]


def test_twelfth_learner_turn_finishes_the_conversation(client, model):
    model.behaviour = ModelBehaviour(reply_overrides={"is_finished": False})

    finished_flags = [send_turn(client, "Sí.").json()["is_finished"] for _ in range(12)]

    assert finished_flags == [False] * 11 + [True]


def test_turn_after_the_report_returns_409(client):
    send_turn(client, "Hola.")
    request_report(client)

    assert send_turn(client, "Una cosa más.").status_code == 409


def test_another_device_cannot_read_the_conversation(client, create_client):
    send_turn(client, "Hola.")

    assert request_report(create_client()).status_code == 404


def test_guest_on_the_same_device_cannot_read_the_conversation_of_an_account(client):
    send_turn(client, "Hola.")
    client.sign_in()

    client.remove_access_token()

    assert request_report(client).status_code == 404
