from pydantic import HttpUrl


def add_default_scheme(text: str) -> str:
    return text if "://" in text else f"https://{text}"


def normalize_url(text: str) -> str | None:
    """Return None unless `text` is an HTTP URL with a domain. The scheme may be omitted."""
    try:
        url = HttpUrl(add_default_scheme(text))
    except ValueError:
        return None
    return str(url) if "." in (url.host or "") and not url.username else None
