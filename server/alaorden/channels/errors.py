"""Classes of provider failure. Their messages never contain a token or a message text."""

from alaorden.channels.types import ChannelErrorCode, FailureReason


class ProviderError(Exception):
    """Base class of every error that an adapter raises."""


class RetryableError(ProviderError):
    """The provider did not perform the request, so repeating it is safe."""

    def __init__(self, message: str, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PermanentError(ProviderError):
    """The provider refused the request and would refuse it again."""

    def __init__(self, message: str, reason: FailureReason) -> None:
        super().__init__(message)
        self.reason = reason


class AccountError(ProviderError):
    """The token is invalid or the account is blocked; the channel's status becomes `error`."""

    def __init__(
        self, message: str, code: ChannelErrorCode = ChannelErrorCode.TOKEN_INVALID
    ) -> None:
        super().__init__(message)
        self.code = code


class UnknownOutcomeError(ProviderError):
    """The request left but no reply came, so repeating a send could duplicate it."""
