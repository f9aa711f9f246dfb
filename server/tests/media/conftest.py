from io import BytesIO
from uuid import uuid4

import pytest


@pytest.fixture
def upload_file(dealer_client):
    """Return a function that posts `content` as a file, by default as the dealer's user."""

    def post_file(content, client=dealer_client, **fields):
        form = {"id": str(uuid4()), "file": (BytesIO(content), "photo.jpg")} | fields
        return client.post("/media", data=form)

    return post_file
