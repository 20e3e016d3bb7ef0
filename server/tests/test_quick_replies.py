REPLY = {"shortcut": "Pago", "body": "Recibimos Nequi"}


def test_saved_reply_is_listed_for_the_team(api, agent_api):
    api.post("/quick-replies", REPLY)

    assert [item["shortcut"] for item in agent_api.get("/quick-replies").json["items"]] == ["pago"]


def test_duplicate_shortcut_is_refused(api):
    api.post("/quick-replies", REPLY)

    assert api.post("/quick-replies", REPLY).json["fieldErrors"] == {"shortcut": "shortcut_taken"}


def test_edit_may_keep_its_shortcut(api):
    reply_id = api.post("/quick-replies", REPLY).json["id"]

    response = api.put(f"/quick-replies/{reply_id}", REPLY | {"body": "Solo efectivo"})

    assert response.json["body"] == "Solo efectivo"


def test_deleted_reply_is_not_listed(api):
    api.delete(f"/quick-replies/{api.post('/quick-replies', REPLY).json['id']}")

    assert api.get("/quick-replies").json["items"] == []
