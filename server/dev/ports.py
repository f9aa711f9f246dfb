import socket
from urllib.parse import urlsplit


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
        return port


def get_port(url: str) -> int:
    return urlsplit(url).port or 80
