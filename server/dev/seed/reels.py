from dataclasses import asdict
from io import BytesIO
from uuid import uuid4

from PIL import Image

from dev.seed.artwork import ARTWORK_DIRECTORY
from dev.videos import encode_video
from vitrin.core.database import db
from vitrin.media.models import Media
from vitrin.media.storage import get_media_directory
from vitrin.media.videos import convert_video
from vitrin.organizations.models import Dealer

REEL_SIZE = (540, 960)
REEL_SECONDS = 4


def seed_reel_video(name: str, dealer: Dealer) -> Media:
    """Store a still video of the artwork `name`, converted as an upload is."""
    with Image.open(ARTWORK_DIRECTORY / f"{name}.jpg") as artwork:
        source = BytesIO(encode_video(artwork.resize(REEL_SIZE), REEL_SECONDS))
    media_id = uuid4()
    directory = get_media_directory(media_id)
    directory.mkdir(parents=True)
    media = Media(
        id=media_id,
        organization_id=dealer.organization_id,
        dealer_id=dealer.id,
        **asdict(convert_video(source, directory)),
    )
    db.session.add(media)
    return media
