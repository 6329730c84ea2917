"""The callers of the access matrix, which HTTP routes and the socket share."""

from tests.support.client import ApiClient, create_client

READ_OUTCOMES = {
    "owner": "ok",
    "editor": "ok",
    "editor_off": "collaboration_off",
    "viewer": "ok",
    "removed_guest": "no_access",
    "outsider": "no_access",
    "signed_out": "not_authenticated",
}
CALLERS = list(READ_OUTCOMES)


def create_caller(name, owner, file):
    if name == "signed_out":
        return ApiClient(owner.base_url)
    if name not in ("editor_off", "removed_guest"):
        return create_client(name, owner.base_url)
    editor = create_client("editor", owner.base_url)
    if name == "editor_off":
        owner.put(file, collaborative=False).require_body()
    else:
        owner.delete(f"{file}/guests/{editor.id}").require_body()
    return editor
