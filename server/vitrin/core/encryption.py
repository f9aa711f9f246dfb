from cryptography.fernet import Fernet
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from vitrin.core.settings import get_settings


def build_cipher() -> Fernet:
    return Fernet(get_settings().token_encryption_key.get_secret_value())


class EncryptedText(TypeDecorator[str]):
    """Text that is stored encrypted with TOKEN_ENCRYPTION_KEY."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else build_cipher().encrypt(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else build_cipher().decrypt(value).decode()
