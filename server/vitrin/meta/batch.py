"""Sends many reads in few HTTP requests. Meta counts each one against its rate limits."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from urllib.parse import urlencode

from requests.structures import CaseInsensitiveDict

from vitrin.meta.errors import TOKEN_ERROR_KINDS, MetaError, MetaErrorKind, parse_error
from vitrin.meta.graph import GraphClient, Json, encode_parameters
from vitrin.meta.usage import DEFAULT_BACKOFF_SECONDS, calculate_backoff_seconds

MAX_BATCH_SIZE = 50


@dataclass(frozen=True)
class BatchRead:
    path: str
    parameters: Mapping[str, object]


def send_reads(client: GraphClient, reads: Sequence[BatchRead]) -> list[Json | MetaError]:
    """Return one body or error per read. Raises MetaError only if the token is invalid.

    Once Meta signals a rate limit, `client.backoff_seconds` is set and no further read is sent.
    """
    results: list[Json | MetaError] = []
    for start in range(0, len(reads), MAX_BATCH_SIZE):
        batch = reads[start : start + MAX_BATCH_SIZE]
        if client.backoff_seconds is not None:
            results += [MetaError(MetaErrorKind.RATE_LIMIT, "Not sent during backoff")] * len(batch)
            continue
        for result in send_batch(client, batch):
            if isinstance(result, MetaError) and result.kind in TOKEN_ERROR_KINDS:
                raise result
            if isinstance(result, MetaError) and result.kind == MetaErrorKind.RATE_LIMIT:
                client.backoff_seconds = client.backoff_seconds or DEFAULT_BACKOFF_SECONDS
            results.append(result)
    return results


def send_batch(client: GraphClient, reads: Sequence[BatchRead]) -> list[Json | MetaError]:
    entries = [
        {
            "method": "GET",
            "relative_url": f"{read.path}?{urlencode(encode_parameters(read.parameters))}",
        }
        for read in reads
    ]
    try:
        replies = client.call("POST", "", {"batch": entries})
    except MetaError as error:
        return [error] * len(reads)
    return [parse_reply(client, reply) for reply in replies]


def parse_reply(client: GraphClient, reply: Json | None) -> Json | MetaError:
    if reply is None:
        return MetaError(MetaErrorKind.UNCERTAIN, "Meta did not finish this part of the batch")
    headers = {header["name"]: header["value"] for header in reply.get("headers", [])}
    if backoff_seconds := calculate_backoff_seconds(CaseInsensitiveDict(headers)):
        client.backoff_seconds = max(backoff_seconds, client.backoff_seconds or 0)
    body: Json = json.loads(reply["body"])
    return body if reply["code"] == 200 else parse_error(body.get("error", {}), reply["code"])
