def test_purchase_does_not_reach_another_guest(client, create_client):
    client.buy_subscription()

    assert create_client().is_premium() is False


def test_guest_purchase_follows_the_account_to_another_phone(client, create_client):
    client.buy_subscription()
    client.sign_in()
    second_client = create_client()

    second_client.sign_in()

    assert second_client.is_premium() is True


def test_purchase_covers_the_five_most_recent_devices(create_client):
    clients = [create_client() for _ in range(6)]

    for client in clients:
        client.buy_subscription()

    assert [client.is_premium() for client in clients] == [False, True, True, True, True, True]


def test_purchase_stays_with_its_first_account(client, create_client):
    client.sign_in()
    client.buy_subscription()
    second_client = create_client()
    second_client.sign_in()

    client.sign_in("other@example.com")
    client.buy_subscription()

    assert second_client.is_premium() is True
