"""Instagram publishing: create a container, wait until it is processed, publish it."""

from contextlib import suppress
from datetime import datetime

from vitrin.meta.errors import MetaError, MetaErrorKind
from vitrin.meta.graph import Json
from vitrin.meta.publishing import (
    Asset,
    Evidence,
    LivePost,
    Publisher,
    UploadFailedError,
    Verdict,
)

# A container in the status ERROR can have a live post, so that status gives no verdict.
VERDICT_BY_STATUS = {
    "PUBLISHED": Verdict.PUBLISHED,
    "IN_PROGRESS": Verdict.PROCESSING,
    "FINISHED": Verdict.NOT_PUBLISHED,
}


def build_source_parameters(asset: Asset) -> Json:
    return {"video_url" if asset.is_video else "image_url": asset.url}


class InstagramPostPublisher(Publisher):
    """One photo, or one video, which Instagram always publishes as a reel."""

    list_edge = "media"

    def build_container_parameters(self) -> Json:
        asset = self.post.assets[0]
        reel_parameters = {"media_type": "REELS", "share_to_feed": True} if asset.is_video else {}
        return {"caption": self.post.caption, **build_source_parameters(asset), **reel_parameters}

    def create_container(self, **parameters: object) -> str:
        return str(self.client.post(f"{self.post.account_id}/media", **parameters)["id"])

    def read_container(self, container_id: str | None) -> Json:
        return self.client.get(f"{container_id}", fields="status_code,status")

    def is_processed(self, container_id: str) -> bool:
        container = self.read_container(container_id)
        status_code = container["status_code"]
        if status_code == "ERROR":
            raise UploadFailedError(MetaErrorKind.REFUSED, container.get("status") or status_code)
        if status_code == "EXPIRED":
            raise UploadFailedError(MetaErrorKind.UNCERTAIN, "The media container has expired")
        return bool(status_code == "FINISHED")

    def prepare_upload(self) -> bool:
        if self.upload.object_id is None:
            self.upload.object_id = self.create_container(**self.build_container_parameters())
        return self.is_processed(self.upload.object_id)

    def send_final_request(self) -> LivePost:
        media_id = self.client.post(
            f"{self.post.account_id}/media_publish", creation_id=self.upload.object_id
        )["id"]
        permalink = None
        # The post is live with or without its link.
        with suppress(MetaError):
            permalink = self.client.get(media_id, fields="permalink").get("permalink")
        return LivePost(media_id, permalink)

    def collect_evidence(self, sent_at: datetime) -> Evidence:
        status_code = self.read_container(self.upload.object_id)["status_code"]
        entries = self.iterate_recent_posts(
            self.list_edge, "id,caption,permalink", "timestamp", sent_at
        )
        candidates = [
            LivePost(entry["id"], entry.get("permalink"))
            for entry in entries
            if self.matches_caption(entry.get("caption", ""))
        ]
        return Evidence(VERDICT_BY_STATUS.get(status_code, Verdict.UNKNOWN), candidates=candidates)


class InstagramStoryPublisher(InstagramPostPublisher):
    list_edge = "stories"

    def build_container_parameters(self) -> Json:
        return {"media_type": "STORIES", **build_source_parameters(self.post.assets[0])}


class InstagramCarouselPublisher(InstagramPostPublisher):
    def build_container_parameters(self) -> Json:
        return {
            "media_type": "CAROUSEL",
            "children": ",".join(self.upload.part_ids),
            "caption": self.post.caption,
        }

    def create_child(self, asset: Asset) -> str:
        return self.create_container(
            is_carousel_item=True,
            media_type="VIDEO" if asset.is_video else None,
            **build_source_parameters(asset),
        )

    def prepare_upload(self) -> bool:
        if self.upload.object_id is None:
            self.upload_parts(self.create_child)
            children = zip(self.post.assets, self.upload.part_ids, strict=True)
            if not all(self.is_processed(part_id) for asset, part_id in children if asset.is_video):
                return False
        return super().prepare_upload()
