from enum import StrEnum


class FailureCode(StrEnum):
    # failure_message holds Meta's explanation.
    META_REFUSED = "meta_refused"
    META_UNAVAILABLE = "meta_unavailable"
    # The post may be live. The user checks and resolves the publication.
    COULD_NOT_CONFIRM = "could_not_confirm"
    # failure_message holds the matched words.
    BANNED_WORDS = "banned_words"
    CANCELLED = "cancelled"
    # The remaining codes give the reason why the publication became 60 minutes overdue.
    ACCOUNT_NOT_CONNECTED = "account_not_connected"
    SUSPENDED = "suspended"
    RATE_LIMITED = "rate_limited"
    PROCESSING_TIMEOUT = "processing_timeout"
    OVERDUE = "overdue"
