from dataclasses import dataclass

from vitrin.core.errors import FieldError, ValidationFailedError
from vitrin.core.schemas import Params
from vitrin.media.models import MediaKind


@dataclass(frozen=True)
class Measurements:
    kind: MediaKind
    width: int
    height: int
    size_bytes: int
    duration_seconds: float | None = None
    frame_rate: float | None = None


class InvalidFileError(ValidationFailedError):
    def __init__(self, code: str, params: Params | None = None) -> None:
        super().__init__(FieldError(field="file", code=code, params=params or {}))
