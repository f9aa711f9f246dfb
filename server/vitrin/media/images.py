"""Converts an uploaded image to an upright sRGB JPEG without metadata."""

from contextlib import suppress
from enum import StrEnum
from io import BytesIO
from pathlib import Path
from typing import IO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from vitrin.core.errors import InvalidFileError
from vitrin.media.measurements import Measurements
from vitrin.media.models import MediaKind
from vitrin.media.storage import IMAGE_FILE_NAME, THUMBNAIL_FILE_NAME

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_MEGAPIXELS = 52
# Instagram scales to a width of 1440. At this size even noise stays under Facebook's 4 MB.
MAX_SIZE = (1440, 2560)
JPEG_QUALITY = 88
THUMBNAIL_SIZE = (480, 854)
BACKGROUND_COLOR = "white"


class AspectRatio(StrEnum):
    SQUARE = "1:1"
    PORTRAIT = "4:5"
    VERTICAL = "9:16"


SIZE_BY_RATIO = {
    AspectRatio.SQUARE: (1080, 1080),
    AspectRatio.PORTRAIT: (1080, 1350),
    AspectRatio.VERTICAL: (1080, 1920),
}


def convert_image(
    source: IO[bytes], output_directory: Path, pad_to_ratio: AspectRatio | None
) -> Measurements:
    image = decode_image(source)
    if pad_to_ratio is not None:
        image = pad_image(image, SIZE_BY_RATIO[pad_to_ratio])
    path = output_directory / IMAGE_FILE_NAME
    image.save(path, quality=JPEG_QUALITY)
    save_thumbnail(image, output_directory)
    return Measurements(MediaKind.IMAGE, image.width, image.height, path.stat().st_size)


def decode_image(source: IO[bytes]) -> Image.Image:
    too_large_error = InvalidFileError("image_resolution_too_high", {"limit": MAX_MEGAPIXELS})
    try:
        # Opening reads only the header, so the size is checked before any pixel is decoded.
        image = Image.open(source, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise too_large_error
        image.draft(None, (max(MAX_SIZE), max(MAX_SIZE)))
        ImageOps.exif_transpose(image, in_place=True)
        flattened = flatten_image(image)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidFileError("unsupported_media") from error
    flattened.thumbnail(MAX_SIZE, Image.Resampling.LANCZOS)
    if profile := image.info.get("icc_profile"):
        convert_to_srgb(flattened, profile)
    return flattened


def flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new canvas, which has no alpha channel and no metadata."""
    canvas = Image.new("RGB", image.size, BACKGROUND_COLOR)
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        image = image.convert("RGBA")
        canvas.paste(image, mask=image)
    else:
        canvas.paste(image)
    return canvas


def convert_to_srgb(image: Image.Image, profile: bytes) -> None:
    """Phones use Display P3, which looks dull once its profile is removed."""
    # A damaged or non-RGB profile leaves the pixels as they are.
    with suppress(ImageCms.PyCMSError):
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, inPlace=True)


def pad_image(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    try:
        return ImageOps.pad(image, size, Image.Resampling.LANCZOS, BACKGROUND_COLOR)
    except ValueError as error:
        # The short side of an extremely narrow image scales to zero pixels.
        raise InvalidFileError("unsupported_media") from error


def save_thumbnail(image: Image.Image, output_directory: Path) -> None:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    thumbnail.save(output_directory / THUMBNAIL_FILE_NAME, quality=JPEG_QUALITY)
