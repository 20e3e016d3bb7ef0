"""Classes of Google API failure. Their messages never contain a token or an event's text."""


class GoogleError(Exception):
    """Base class of every error that the Google client raises."""


class RequestRejectedError(GoogleError):
    """Google refused the request and would refuse it again."""


class GoogleUnavailableError(GoogleError):
    """A rate limit, a server error or a network failure: the request can be repeated later."""


class AccessRevokedError(GoogleError):
    """The grant is revoked, expired or lacks the scope: the member must authorize again."""


class SyncTokenExpiredError(GoogleError):
    """Google discarded the sync token: the caller must list every event again."""
