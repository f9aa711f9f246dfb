"""One process for the fake Meta server and the SMTP sink."""

import atexit
import os
import pickle
from pathlib import Path

from aiosmtpd.controller import Controller
from flask import Flask, Response, jsonify, request

from dev.fake_meta.app import create_fake_meta
from dev.fake_meta.state import state
from dev.mail_sink import MailSink, ReceivedMail


class PrintingMailSink(MailSink):
    def store_mail(self, mail: ReceivedMail) -> None:
        super().store_mail(mail)
        print(f"Mail to {mail.recipient}: {mail.body.splitlines()[0]}", flush=True)


def persist_meta_objects(state_path: Path) -> None:
    """Keep the fake's posts and campaigns across restarts, as the database keeps their ids."""
    if state_path.exists():
        state.objects, state.children = pickle.loads(state_path.read_bytes())
    atexit.register(lambda: state_path.write_bytes(pickle.dumps((state.objects, state.children))))


def create_stand_ins() -> Flask:
    persist_meta_objects(Path(os.environ["MEDIA_ROOT"]) / "fake_meta.pickle")
    sink = PrintingMailSink()
    Controller(sink, hostname="127.0.0.1", port=int(os.environ["MAIL_PORT"])).start()
    app = create_fake_meta()

    @app.get("/control/mail")
    def list_mail() -> Response:
        return jsonify(
            [mail for mail in sink.messages if mail.recipient == request.args["recipient"]]
        )

    return app
