import pytest

from alaorden.channels.types import MediaKind
from alaorden.channels.updates import InboundMedia
from tests.support.database import record_queries
from tests.support.factories import receive_message


@pytest.fixture
def messages(whatsapp):
    photo = InboundMedia(kind=MediaKind.IMAGE, reference="media-1")
    return [
        receive_message(
            whatsapp,
            str(index),
            external_id=f"wamid.{index}",
            reply_to_external_id=f"wamid.{index - 1}",
            media=(photo,),
        )
        for index in range(7)
    ]


def get_page(api, messages, **query):
    return api.get("/messages", query={"conversationId": messages[0].conversation_id, **query}).json


def list_bodies(page):
    return "".join(item["body"] for item in page["items"])


def test_cursor_leads_to_older_messages(api, messages):
    cursor = get_page(api, messages, limit=3)["nextCursor"]

    assert list_bodies(get_page(api, messages, limit=3, cursor=cursor)) == "321"


def test_around_returns_both_sides_of_a_message(api, messages):
    assert list_bodies(get_page(api, messages, limit=1, around=messages[3].id)) == "432"


def test_newer_cursor_leads_to_newer_messages(api, messages):
    cursor = get_page(api, messages, limit=1, around=messages[3].id)["newerCursor"]

    assert list_bodies(get_page(api, messages, newerCursor=cursor)) == "65"


def test_reply_carries_the_quoted_text(api, messages):
    assert get_page(api, messages)["items"][0]["replyTo"]["body"] == "5"


def test_query_count_does_not_depend_on_the_page_size(api, messages):
    query = {"conversationId": messages[0].conversation_id}
    api.get("/me")

    with record_queries() as small_page_queries:
        api.get("/messages", query=query | {"limit": 1})
    with record_queries() as large_page_queries:
        api.get("/messages", query=query | {"limit": 7})

    assert len(large_page_queries) == len(small_page_queries)
