import shutil

import av
from PIL import Image

from tests.factories.records import save_record
from vitrin.media.models import Media, MediaKind
from vitrin.media.storage import THUMBNAIL_FILE_NAME, get_media_path

FRAME_RATE = 24


def save_media(dealer, defaults, overrides):
    owner = {"organization_id": dealer.organization_id, "dealer_id": dealer.id, "size_bytes": 20000}
    media = save_record(Media, owner | defaults, overrides)
    directory = get_media_path(media).parent
    directory.mkdir(parents=True)
    Image.new("RGB", (media.width, media.height), "navy").save(directory / THUMBNAIL_FILE_NAME)
    return media


def create_image(dealer, **overrides):
    media = save_media(dealer, {"kind": MediaKind.IMAGE, "width": 640, "height": 640}, overrides)
    path = get_media_path(media)
    shutil.copy(path.with_name(THUMBNAIL_FILE_NAME), path)
    return media


def create_video(dealer, **overrides):
    defaults = {
        "kind": MediaKind.VIDEO,
        "width": 540,
        "height": 960,
        "duration_seconds": 3.5,
        "frame_rate": FRAME_RATE,
    }
    media = save_media(dealer, defaults, overrides)
    with av.open(get_media_path(media), "w", options={"movflags": "+faststart"}) as container:
        stream = container.add_stream("libx264", FRAME_RATE, options={"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = media.width, media.height
        image = Image.new("RGB", (media.width, media.height), "navy")
        frame = av.VideoFrame.from_image(image).reformat(format="yuv420p")
        for index in range(round(media.duration_seconds * FRAME_RATE)):
            frame.pts = index
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return media
