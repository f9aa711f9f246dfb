from flask import Blueprint, Response, request
from PIL import Image

from dev.seed.artwork import ARTWORK_DIRECTORY
from dev.videos import encode_video

blueprint = Blueprint("media_scenarios", __name__)


@blueprint.get("/media/video")
def generate_video() -> Response:
    with Image.open(ARTWORK_DIRECTORY / "test-drive-story.jpg") as artwork:
        image = artwork.resize((540, 960))
    return Response(encode_video(image, float(request.args["seconds"])), mimetype="video/mp4")
