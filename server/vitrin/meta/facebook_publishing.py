"""Facebook Page publishing. Every format is uploaded first and published by a separate request."""

from datetime import datetime

from vitrin.meta.errors import MetaErrorKind
from vitrin.meta.graph import Json
from vitrin.meta.publishing import (
    Asset,
    Evidence,
    LivePost,
    Publisher,
    UploadFailedError,
    Verdict,
)

PHASES = ("uploading_phase", "processing_phase", "publishing_phase")
COMPLETE_STATUSES = {"complete", "completed"}
FAILED_VIDEO_STATUSES = {"upload_failed", "expired", "error"}


def get_phase_status(video: Json, phase: str) -> str:
    return str(video["status"].get(phase, {}).get("status", "not_started"))


def find_video_error(status: Json) -> str | None:
    # A phase can carry an error while video_status is still "processing".
    for phase in (status.get(name, {}) for name in PHASES):
        errors = phase.get("errors") or [phase.get("error")]
        if errors[0] or phase.get("status") == "error":
            return str((errors[0] or {}).get("message", "Video processing failed"))
    video_status = status.get("video_status")
    return f"Video status: {video_status}" if video_status in FAILED_VIDEO_STATUSES else None


class FacebookPublisher(Publisher):
    def post_to_page(self, edge: str, **parameters: object) -> Json:
        return self.client.post(f"{self.post.account_id}/{edge}", **parameters)

    def build_live_post(self, post_id: str, permalink: str | None = None) -> LivePost:
        full_id = post_id if "_" in post_id else f"{self.post.account_id}_{post_id}"
        return LivePost(full_id, permalink or f"https://www.facebook.com/{full_id}")

    def find_story(self, media_id: str | None) -> LivePost | None:
        for story in self.client.iterate_edge(f"{self.post.account_id}/stories"):
            if story["media_id"] == media_id:
                return LivePost(story["post_id"], story.get("url"))
        return None


class FacebookPhotoPublisher(FacebookPublisher):
    """One or more photos. A single photo takes two steps as well, so that it has an id first."""

    def upload_photo(self, asset: Asset) -> str:
        return str(self.post_to_page("photos", url=asset.url, published=False)["id"])

    def prepare_upload(self) -> bool:
        self.upload_parts(self.upload_photo)
        return True

    def send_final_request(self) -> LivePost:
        attachments = [{"media_fbid": photo_id} for photo_id in self.upload.part_ids]
        result = self.post_to_page("feed", message=self.post.caption, attached_media=attachments)
        return self.build_live_post(result["id"])

    def collect_evidence(self, sent_at: datetime) -> Evidence:
        entries = self.iterate_recent_posts(
            "published_posts", "id,message", "created_time", sent_at
        )
        candidates = [
            self.build_live_post(entry["id"])
            for entry in entries
            if self.matches_caption(entry.get("message", ""))
        ]
        # A photo has no status, and absence from the list proves nothing.
        return Evidence(Verdict.UNKNOWN, candidates=candidates)


class FacebookPhotoStoryPublisher(FacebookPhotoPublisher):
    def send_final_request(self) -> LivePost:
        post_id = self.post_to_page("photo_stories", photo_id=self.upload.part_ids[0])["post_id"]
        return LivePost(post_id, f"https://www.facebook.com/{post_id}")

    def collect_evidence(self, sent_at: datetime) -> Evidence:
        story = self.find_story(self.upload.part_ids[0])
        return Evidence(Verdict.PUBLISHED if story else Verdict.UNKNOWN, story)


class FacebookReelPublisher(FacebookPublisher):
    edge = "video_reels"

    def upload_video(self) -> None:
        session = self.post_to_page(self.edge, upload_phase="start")
        headers = {
            "Authorization": f"OAuth {self.client.access_token}",
            "file_url": self.post.assets[0].url,
        }
        self.client.send("POST", session["upload_url"], headers)
        self.upload.object_id = session["video_id"]

    def build_finish_parameters(self) -> Json:
        return {
            "video_id": self.upload.object_id,
            "video_state": "PUBLISHED",
            "description": self.post.caption,
        }

    def read_video(self) -> Json:
        video = self.client.get(f"{self.upload.object_id}", fields="status,post_id")
        error_message = find_video_error(video["status"])
        if error_message and get_phase_status(video, "publishing_phase") not in COMPLETE_STATUSES:
            raise UploadFailedError(MetaErrorKind.REFUSED, error_message)
        return video

    def find_post(self, video: Json) -> LivePost | None:
        return self.build_live_post(video["post_id"]) if video.get("post_id") else None

    def prepare_upload(self) -> bool:
        if self.upload.object_id is None:
            self.upload_video()
        return get_phase_status(self.read_video(), "uploading_phase") in COMPLETE_STATUSES

    def send_final_request(self) -> None:
        self.post_to_page(self.edge, upload_phase="finish", **self.build_finish_parameters())

    def collect_evidence(self, sent_at: datetime) -> Evidence:
        video = self.read_video()
        if get_phase_status(video, "publishing_phase") in COMPLETE_STATUSES:
            post = self.find_post(video)
            return Evidence(Verdict.PUBLISHED, post)
        if all(get_phase_status(video, phase) == "not_started" for phase in PHASES[1:]):
            return Evidence(Verdict.NOT_PUBLISHED)
        return Evidence(Verdict.PROCESSING)


class FacebookVideoStoryPublisher(FacebookReelPublisher):
    edge = "video_stories"

    def build_finish_parameters(self) -> Json:
        return {"video_id": self.upload.object_id}

    def find_post(self, video: Json) -> LivePost | None:
        return self.find_story(self.upload.object_id)


class FacebookVideoPublisher(FacebookReelPublisher):
    """A feed video. Only the chunked upload returns the video id before it publishes."""

    edge = "videos"

    def upload_video(self) -> None:
        path = self.post.assets[0].path
        session = self.post_to_page(self.edge, upload_phase="start", file_size=path.stat().st_size)
        offsets = session
        with path.open("rb") as file:
            while (start := int(offsets["start_offset"])) < (end := int(offsets["end_offset"])):
                file.seek(start)
                parameters = {
                    "upload_phase": "transfer",
                    "upload_session_id": session["upload_session_id"],
                    "start_offset": start,
                }
                offsets = self.client.call(
                    "POST",
                    f"{self.post.account_id}/{self.edge}",
                    parameters,
                    files={"video_file_chunk": file.read(end - start)},
                )
                self.checkpoint()
        self.upload.object_id = session["video_id"]
        self.upload.session_id = session["upload_session_id"]

    def prepare_upload(self) -> bool:
        # The last transfer confirms the upload, so there is no status to wait for.
        if self.upload.object_id is None:
            self.upload_video()
        return True

    def build_finish_parameters(self) -> Json:
        return {"upload_session_id": self.upload.session_id, "description": self.post.caption}
