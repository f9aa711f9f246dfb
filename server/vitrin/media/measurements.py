from dataclasses import dataclass

from vitrin.media.models import MediaKind


@dataclass(frozen=True)
class Measurements:
    kind: MediaKind
    width: int
    height: int
    size_bytes: int
    duration_seconds: float | None = None
    frame_rate: float | None = None
