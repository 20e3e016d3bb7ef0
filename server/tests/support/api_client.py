"""A test client that checks every JSON response against the OpenAPI document."""

from functools import cache, partialmethod

from flask import current_app
from jsonschema import Draft202012Validator
from pydantic_core import to_json, to_jsonable_python
from werkzeug.exceptions import HTTPException

from alaorden.accounts.models import AuthSession
from alaorden.accounts.sessions import issue_tokens, read_token, start_session
from alaorden.database import db
from alaorden.openapi_export import build_openapi_document

get_openapi_document = cache(build_openapi_document)


def find_response_schema(method, path, status):
    try:
        rule, _ = current_app.url_map.bind("").match(path, method, return_rule=True)
    except HTTPException:
        return None
    openapi_path = current_app.extensions["alaorden.api"].flask_plugin.flaskpath2openapi(rule.rule)
    operation = get_openapi_document()["paths"].get(openapi_path, {}).get(method.lower(), {})
    response = operation.get("responses", {}).get(str(status), {})
    return response.get("content", {}).get("application/json", {}).get("schema")


def validate_response(response):
    request = response.request
    if schema := find_response_schema(request.method, request.path, response.status_code):
        components = get_openapi_document()["components"]
        Draft202012Validator({**schema, "components": components}).validate(response.json)


class ApiClient:
    """Calls the API as `member`. Rows that the test arranged are committed first."""

    def __init__(self, member=None):
        self.session_id = (
            member and read_token(start_session(member).access_token, "access").session_id
        )
        self.tokens = member and issue_tokens(db.session.get(AuthSession, self.session_id))

    def get_access_token(self):
        """Return a token that is valid at the current, possibly shifted, time."""
        if session := db.session.get(AuthSession, self.session_id):
            self.tokens = issue_tokens(session)
        return self.tokens.access_token

    def request(self, method, path, json=None, *, query=None, headers=None, **options):
        authorization = self.session_id and {"Authorization": f"Bearer {self.get_access_token()}"}
        if json is not None:
            options |= {"data": to_json(json), "content_type": "application/json"}
        db.session.commit()
        app = current_app._get_current_object()
        with app.app_context():
            response = app.test_client().open(
                path,
                method=method,
                query_string=to_jsonable_python(query),
                headers=(authorization or {}) | (headers or {}),
                **options,
            )
        validate_response(response)
        return response

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")
