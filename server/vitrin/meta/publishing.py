"""What publishing on Facebook and on Instagram have in common."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import Enum, auto
from itertools import takewhile
from pathlib import Path

from pydantic import BaseModel, Field

from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.meta.graph import GraphClient, Json

# Allows for the difference between Meta's clock and this server's.
CLOCK_SKEW = timedelta(minutes=1)
DUPLICATE_POST_CODE = 506
POSSIBLY_LIVE_SUBCODES = {2207051, 2207032, 1366051}
# Download timeout, container not found and media not ready.
RETRYABLE_SUBCODES = {2207003, 2207008, 2207027}


@dataclass(frozen=True)
class Asset:
    url: str
    path: Path
    is_video: bool


@dataclass(frozen=True)
class Post:
    account_id: str
    # Empty for a story.
    caption: str
    assets: list[Asset]


class Upload(BaseModel):
    """Ids of the unpublished objects that Meta holds for one post."""

    # Facebook photos, or the children of an Instagram carousel.
    part_ids: list[str] = Field(default_factory=list)
    # The Facebook video or the Instagram container.
    object_id: str | None = None
    session_id: str | None = None


@dataclass(frozen=True)
class LivePost:
    id: str
    permalink: str | None


class Verdict(Enum):
    PUBLISHED = auto()
    PROCESSING = auto()
    NOT_PUBLISHED = auto()
    UNKNOWN = auto()


@dataclass(frozen=True)
class Evidence:
    """What Meta shows about an upload after a final request."""

    verdict: Verdict
    # The post that Meta links to the upload's id.
    post: LivePost | None = None
    # Posts that match only by caption and time.
    candidates: list[LivePost] = field(default_factory=list)


class UploadFailedError(MetaError):
    """Meta discarded the upload. No post has resulted from it, and none can."""


class Publisher(ABC):
    """The call sequence of one format. `checkpoint` persists `upload` between slow calls."""

    def __init__(
        self, client: GraphClient, post: Post, upload: Upload, checkpoint: Callable[[], None]
    ) -> None:
        self.client = client
        self.post = post
        self.upload = upload
        self.checkpoint = checkpoint

    @abstractmethod
    def prepare_upload(self) -> bool:
        """Upload what is missing, and return whether Meta is ready for the final request."""

    @abstractmethod
    def send_final_request(self) -> LivePost | None:
        """Make the post public. None means that Meta publishes it after processing."""

    @abstractmethod
    def collect_evidence(self, sent_at: datetime) -> Evidence:
        """Read what became of the final requests since `sent_at`."""

    def upload_parts(self, upload_asset: Callable[[Asset], str]) -> None:
        for asset in self.post.assets[len(self.upload.part_ids) :]:
            self.upload.part_ids.append(upload_asset(asset))
            if len(self.post.assets) > 1:
                self.checkpoint()

    def iterate_recent_posts(
        self, edge: str, fields: str, time_field: str, sent_at: datetime
    ) -> Iterator[Json]:
        """Yield the entries of `edge`, which lists the newest first, back to `sent_at`."""
        entries = self.client.iterate_edge(
            f"{self.post.account_id}/{edge}", fields=f"{fields},{time_field}"
        )
        earliest_time = sent_at - CLOCK_SKEW
        return takewhile(
            lambda entry: datetime.fromisoformat(entry[time_field]) >= earliest_time, entries
        )

    def matches_caption(self, text: str) -> bool:
        # Meta trims captions and normalizes line breaks.
        return text.split() == self.post.caption.split()


def is_possibly_live(error: MetaError) -> bool:
    return error.code == DUPLICATE_POST_CODE or error.subcode in POSSIBLY_LIVE_SUBCODES


def is_retryable(error: MetaError) -> bool:
    return error.kind == MetaErrorKind.UNCERTAIN or error.subcode in RETRYABLE_SUBCODES
