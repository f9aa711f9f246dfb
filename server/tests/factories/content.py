from tests.factories.media import create_image
from tests.factories.records import save_record
from vitrin.content.models import ContentFormat, ContentItem, ContentMedia
from vitrin.social_accounts.models import Platform


def create_content_item(dealer, media=None, **overrides):
    media = [create_image(dealer)] if media is None else media
    defaults = {
        "dealer": dealer,
        "format": ContentFormat.POST,
        "platforms": list(Platform),
        "caption": "Yeni SUV showroomda",
        "media_links": [ContentMedia(media=entry) for entry in media],
    }
    return save_record(ContentItem, defaults, overrides)
