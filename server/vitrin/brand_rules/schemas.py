from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from vitrin.brand_rules.matching import compile_banned_word
from vitrin.core.schemas import Schema, VersionRequest


def normalize_banned_word(banned_word: str) -> str:
    if compile_banned_word(banned_word) is None:
        raise ValueError("banned_word must contain visible text besides the wildcard")
    return " ".join(banned_word.split())


BannedWord = Annotated[
    str, StringConstraints(min_length=1, max_length=80), AfterValidator(normalize_banned_word)
]


class BrandRuleFields(Schema):
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]
    banned_words: list[BannedWord] = Field(max_length=200)


class BrandRuleCreation(BrandRuleFields):
    id: UUID


class BrandRuleUpdate(BrandRuleFields, VersionRequest):
    pass


class BrandRuleDetail(Schema):
    id: UUID
    version: int
    text: str
    banned_words: list[str]


class BrandRuleList(Schema):
    items: list[BrandRuleDetail]
