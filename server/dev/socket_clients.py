"""Many Socket.IO clients on one thread, which record when each event arrives."""

import json
import selectors
import threading
import time
from dataclasses import dataclass
from typing import Any, Self

import websocket

CONNECT_TIMEOUT_SECONDS = 30
PING, PONG, CONNECT, EVENT = "2", "3", "40", "42"


@dataclass(frozen=True)
class SocketEvent:
    client_index: int
    name: str
    payload: dict[str, Any]
    received_at: float


class SocketClients:
    def __init__(self) -> None:
        self.events: list[SocketEvent] = []
        self.connections: list[websocket.WebSocket] = []
        self.selector = selectors.DefaultSelector()
        self.stop_request = threading.Event()
        self.reader = threading.Thread(target=self.read_packets, daemon=True)

    def __enter__(self) -> Self:
        self.reader.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop_request.set()
        self.reader.join()
        self.selector.close()
        for connection in self.connections:
            connection.close(timeout=0)

    def connect_client(self, api_url: str, token: str) -> None:
        url = f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        connection = websocket.create_connection(url, timeout=CONNECT_TIMEOUT_SECONDS)
        connection.recv()
        connection.send(CONNECT + json.dumps({"token": token}))
        reply = str(connection.recv())
        if not reply.startswith(CONNECT):
            raise ConnectionError(f"{api_url} refused the socket: {reply}")
        self.connections.append(connection)
        self.selector.register(connection, selectors.EVENT_READ, len(self.connections) - 1)

    def read_packets(self) -> None:
        while not self.stop_request.is_set():
            for key, _ in self.selector.select(timeout=0.1):
                connection = self.connections[key.data]
                packet = str(connection.recv())
                if packet == PING:
                    connection.send(PONG)
                elif packet.startswith(EVENT):
                    name, payload = json.loads(packet.removeprefix(EVENT))
                    self.events.append(SocketEvent(key.data, name, payload, time.time()))

    def list_notifications(self) -> list[SocketEvent]:
        return [event for event in self.events if event.name == "notification"]
