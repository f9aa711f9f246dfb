"""A software authenticator that produces WebAuthn responses with "none" attestation."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT, USER_VERIFIED, ATTESTED_DATA = 0x01, 0x04, 0x40
ORIGIN = "https://127.0.0.1"


def encode_client_data(ceremony, options, origin):
    return json.dumps(
        {"type": ceremony, "challenge": options["challenge"], "origin": origin}
    ).encode()


def encode_authenticator_data(relying_party_id, flags):
    return sha256(relying_party_id.encode()).digest() + bytes([flags]) + bytes(4)


class Authenticator:
    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.user_handle = None

    def build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        encoded_response = {name: bytes_to_base64url(value) for name, value in response.items()}
        return {
            "id": encoded_id,
            "rawId": encoded_id,
            "type": "public-key",
            "response": encoded_response | {"userHandle": self.user_handle},
        }

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        data = encode_authenticator_data(
            options["rp"]["id"], USER_PRESENT | USER_VERIFIED | ATTESTED_DATA
        )
        data += (
            bytes(16)
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        return self.build_credential(
            clientDataJSON=encode_client_data("webauthn.create", options, ORIGIN),
            attestationObject=encode_cbor({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def sign_assertion(self, options, origin=ORIGIN, flags=USER_PRESENT | USER_VERIFIED):
        client_data = encode_client_data("webauthn.get", options, origin)
        data = encode_authenticator_data(options["rpId"], flags)
        signature = self.private_key.sign(
            data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
        )
        return self.build_credential(
            clientDataJSON=client_data, authenticatorData=data, signature=signature
        )
