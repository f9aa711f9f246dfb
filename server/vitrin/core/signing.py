import hmac

from vitrin.core.settings import get_settings


def compute_signature(purpose: str, message: str) -> str:
    """HMAC-SHA256 under SECRET_KEY. `purpose` keeps signatures of one kind from fitting another."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{message}".encode(), "sha256").hexdigest()


def verify_signature(purpose: str, message: str, signature: str) -> bool:
    return hmac.compare_digest(compute_signature(purpose, message).encode(), signature.encode())
