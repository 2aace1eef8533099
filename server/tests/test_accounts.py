def test_signin_returns_the_account(client, account):
    response = client.post("/auth/signin", json=account.credentials)

    assert response.json()["account"]["id"] == str(account.id)


def test_signout_revokes_the_token(client, account):
    client.post("/auth/signout", headers=account.headers)

    response = client.post("/auth/refresh", headers=account.headers)

    assert response.status_code == 401
