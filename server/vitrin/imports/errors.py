from vitrin.core.errors import FieldError, ValidationFailedError
from vitrin.core.schemas import Params


class UnreadableFileError(ValidationFailedError):
    """The whole file is refused."""

    def __init__(self, code: str, params: Params | None = None) -> None:
        super().__init__(FieldError(field="file", code=code, params=params or {}))


class InvalidCellError(Exception):
    def __init__(self, code: str, params: Params | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.params = params or {}
