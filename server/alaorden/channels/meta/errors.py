"""Classification of Graph API error codes, which WhatsApp's status webhooks also use."""

from alaorden.channels.errors import AccountError, PermanentError, ProviderError, RetryableError
from alaorden.channels.types import ChannelErrorCode, FailureReason

RETRYABLE_CODES = {1, 2, 4, 17, 32, 613, 80006, 80007, 130429, 131000, 131016, 131057, 133004}
PAIR_RATE_LIMIT_CODE = 131056
PAIR_RATE_LIMIT_SECONDS = 6

ACCOUNT_ERROR_CODES = {
    0: ChannelErrorCode.TOKEN_INVALID,
    190: ChannelErrorCode.TOKEN_INVALID,
    368: ChannelErrorCode.ACCOUNT_RESTRICTED,
    131005: ChannelErrorCode.ACCESS_REVOKED,
    131031: ChannelErrorCode.ACCOUNT_RESTRICTED,
    131042: ChannelErrorCode.PAYMENT_REQUIRED,
    131048: ChannelErrorCode.ACCOUNT_RESTRICTED,
    131064: ChannelErrorCode.ACCOUNT_RESTRICTED,
    133010: ChannelErrorCode.ACCESS_REVOKED,
}
# On Messenger and Instagram these codes concern one request, not the account.
WHATSAPP_PERMISSION_CODES = {3, 10, *range(200, 300)}

TEMPLATE_CODES = (131063, 132000, 132001, 132005, 132007, 132012, 132015, 132016, 132018)
FAILURE_REASONS_BY_CODE = {
    551: FailureReason.RECIPIENT_UNAVAILABLE,
    130472: FailureReason.RECIPIENT_UNAVAILABLE,
    131026: FailureReason.RECIPIENT_UNAVAILABLE,
    131047: FailureReason.WINDOW_CLOSED,
    131049: FailureReason.MARKETING_LIMIT,
    131050: FailureReason.RECIPIENT_OPTED_OUT,
    131052: FailureReason.MEDIA_REJECTED,
    131053: FailureReason.MEDIA_REJECTED,
    **dict.fromkeys(TEMPLATE_CODES, FailureReason.TEMPLATE_REJECTED),
}
FAILURE_REASONS_BY_SUBCODE = {
    1545041: FailureReason.RECIPIENT_UNAVAILABLE,
    2018278: FailureReason.WINDOW_CLOSED,
    2534022: FailureReason.WINDOW_CLOSED,
}


def classify_error(code: int, subcode: int | None, *, is_whatsapp: bool) -> ProviderError:
    """Return the error for a code. Meta's own message is left out, as it can quote the token."""
    description = f"Graph API error: code={code}, subcode={subcode}"
    if code == PAIR_RATE_LIMIT_CODE:
        return RetryableError(description, retry_after_seconds=PAIR_RATE_LIMIT_SECONDS)
    if code in RETRYABLE_CODES:
        return RetryableError(description)
    if code in ACCOUNT_ERROR_CODES:
        return AccountError(description, ACCOUNT_ERROR_CODES[code])
    if is_whatsapp and code in WHATSAPP_PERMISSION_CODES:
        return AccountError(description, ChannelErrorCode.ACCESS_REVOKED)
    if subcode in FAILURE_REASONS_BY_SUBCODE:
        return PermanentError(description, FAILURE_REASONS_BY_SUBCODE[subcode])
    reason = FAILURE_REASONS_BY_CODE.get(code, FailureReason.PROVIDER_REJECTED)
    return PermanentError(description, reason)
