"""Runs the real API, worker and beat on temporary data, and serves the exported preview."""

import threading

from werkzeug.serving import make_server

from dev.ports import find_free_port, get_port
from dev.processes import ProcessGroup, wait_until_serving
from dev.scenarios.app import create_scenario_app
from dev.temporary_settings import create_temporary_settings

UNLIMITED_RATE = "10000 per minute"


def run_test_stack() -> None:
    preview_port = find_free_port()
    preview_url = f"http://localhost:{preview_port}"
    with (
        create_temporary_settings(
            log_level="WARNING",
            passkey_origin=preview_url,
            sign_in_address_rate_limit=UNLIMITED_RATE,
        ) as settings,
        ProcessGroup(settings) as group,
    ):
        group.start_stand_ins()
        group.start_api(get_port(settings.public_url))
        group.start_worker()
        group.start_beat()
        server = make_server(
            "127.0.0.1", preview_port, create_scenario_app(settings), threaded=True
        )
        threading.Thread(target=server.serve_forever, daemon=True).start()
        wait_until_serving(settings.meta_graph_url)
        wait_until_serving(f"{settings.public_url}/health")
        print(f"Test stack ready at {preview_url}", flush=True)
        group.wait_for_first_exit()


if __name__ == "__main__":
    run_test_stack()
