import pytest

from vitrin.app import load_settings


def test_missing_secret_stops_start_up_and_is_named(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings()
