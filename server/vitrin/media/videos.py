"""Remuxes an uploaded MP4 or MOV file as Meta requires it, without encoding it again."""

from math import ceil
from pathlib import Path
from typing import IO

import av
from av.container import InputContainer
from av.stream import Stream

from vitrin.core.errors import InvalidFileError
from vitrin.media.images import THUMBNAIL_SIZE, save_thumbnail
from vitrin.media.measurements import Measurements
from vitrin.media.models import MediaKind
from vitrin.media.storage import VIDEO_FILE_NAME

# Apple's players accept HEVC only under the tag hvc1.
TAG_BY_VIDEO_CODEC = {"h264": "avc1", "hevc": "hvc1"}
MAX_AUDIO_SAMPLE_RATE = 48_000
MAX_SIDE_PIXELS = 4096
# Instagram requires the moov atom first and no edit list.
MUXER_OPTIONS = {"movflags": "+faststart+negative_cts_offsets", "use_editlist": "0"}
DEMUXER_OPTIONS = {"max_pixels": str(MAX_SIDE_PIXELS**2)}

FIRST_ATOM_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free")
HEIF_BRANDS = (b"heic", b"heix", b"heim", b"heis", b"hevc", b"mif1", b"msf1", b"avif")


def is_video_file(source: IO[bytes]) -> bool:
    header = source.read(12)
    source.seek(0)
    return header[4:8] in FIRST_ATOM_TYPES and header[8:12] not in HEIF_BRANDS


def convert_video(source: IO[bytes], output_directory: Path) -> Measurements:
    path = output_directory / VIDEO_FILE_NAME
    try:
        # A fixed demuxer rules out playlist formats, which open other files and URLs.
        with av.open(source, "r", format="mov", options=DEMUXER_OPTIONS) as container:
            remux_streams(container, path)
        return measure_video(path)
    except (av.InvalidDataError, av.EOFError, ValueError) as error:
        raise InvalidFileError("unsupported_media") from error


def select_streams(container: InputContainer) -> tuple[av.VideoStream, list[av.AudioStream]]:
    """Keep one video and one audio track. Data tracks can carry the recording's location."""
    if not container.streams.video:
        raise InvalidFileError("unsupported_media")
    video = container.streams.video[0]
    if get_codec_name(video) not in TAG_BY_VIDEO_CODEC:
        raise InvalidFileError("unsupported_video_codec")
    if max(video.cctx.width, video.cctx.height) > MAX_SIDE_PIXELS:
        raise InvalidFileError("video_resolution_too_high", {"limit": MAX_SIDE_PIXELS})
    audio_streams = [
        stream
        for stream in container.streams.audio
        if get_codec_name(stream) == "aac" and stream.cctx.sample_rate <= MAX_AUDIO_SAMPLE_RATE
    ]
    if container.streams.audio and not audio_streams:
        raise InvalidFileError("unsupported_audio_codec")
    return video, audio_streams[:1]


def get_codec_name(stream: Stream) -> str | None:
    return stream.codec_context.name if stream.codec_context else None


def remux_streams(container: InputContainer, path: Path) -> None:
    video, audio_streams = select_streams(container)
    with av.open(path, "w", options=MUXER_OPTIONS) as output:
        video_target = output.add_stream_from_template(video)
        video_target.cctx.codec_tag = TAG_BY_VIDEO_CODEC[video.cctx.name]
        targets: dict[int, Stream] = {video.index: video_target}
        targets |= {audio.index: output.add_stream_from_template(audio) for audio in audio_streams}
        output.start_encoding()
        for packet in container.demux(tuple(targets)):
            # The demuxer ends each stream with an empty packet.
            if packet.dts is not None:
                packet.stream = targets[packet.stream_index]
                output.mux(packet)


def measure_video(path: Path) -> Measurements:
    """Measure the stored file, whose header was written from the packets, and save a thumbnail."""
    with av.open(path) as container:
        stream = next(iter(container.streams.video), None)
        if not (stream and stream.duration and stream.time_base):
            raise InvalidFileError("unsupported_media")
        duration_seconds = float(stream.duration * stream.time_base)
        frame_rate = stream.frames / duration_seconds
        # Each decoder thread allocates its own buffers.
        stream.cctx.thread_count = 1
        frame = next(container.decode(stream), None)
    if frame is None:
        raise InvalidFileError("unsupported_media")
    save_first_frame(frame, path.parent)
    is_sideways = frame.rotation % 180 == 90
    return Measurements(
        MediaKind.VIDEO,
        width=frame.height if is_sideways else frame.width,
        height=frame.width if is_sideways else frame.height,
        size_bytes=path.stat().st_size,
        duration_seconds=round(duration_seconds, 2),
        frame_rate=round(frame_rate, 2),
    )


def save_first_frame(frame: av.VideoFrame, output_directory: Path) -> None:
    """Scale before the conversion to RGB, which takes several copies of the frame."""
    scale = min(max(THUMBNAIL_SIZE) / max(frame.width, frame.height), 1)
    image = frame.to_image(width=ceil(frame.width * scale), height=ceil(frame.height * scale))
    save_thumbnail(image.rotate(frame.rotation, expand=True), output_directory)
