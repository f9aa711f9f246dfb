"""Synthetic videos for tests and scenarios."""

from io import BytesIO

import av
from PIL import Image

FRAME_RATE = 24


def encode_video(
    image: Image.Image,
    duration_seconds: float,
    *,
    codec: str = "libx264",
    rotation: int = 0,
    audio_codec: str | None = None,
    metadata: dict[str, str] | None = None,
) -> bytes:
    """Encode a still `image` as an MP4 file with its moov atom last."""
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        container.metadata.update(metadata or {})
        options = {} if codec == "mpeg4" else {"preset": "ultrafast", "bf": "2"}
        stream = container.add_stream(codec, FRAME_RATE, options=options)
        assert isinstance(stream, av.VideoStream)
        stream.cctx.width, stream.cctx.height = image.size
        stream.set_display_rotation(rotation)
        if audio_codec:
            add_silence(container, audio_codec, duration_seconds)
        frame = av.VideoFrame.from_image(image).reformat(format="yuv420p")
        for index in range(round(duration_seconds * FRAME_RATE)):
            frame.pts = index
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return output.getvalue()


def add_silence(
    container: av.container.OutputContainer, codec: str, duration_seconds: float
) -> None:
    sample_rate = 44_100
    stream = container.add_stream(codec, sample_rate)
    assert isinstance(stream, av.AudioStream)
    frame = av.AudioFrame("s16", "stereo", round(duration_seconds * sample_rate))
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate, frame.pts = sample_rate, 0
    container.mux(stream.encode(frame) + stream.encode())
