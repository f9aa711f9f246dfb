"""Creates lead forms and reads their leads. All calls take the Page token."""

from dataclasses import dataclass
from datetime import datetime

from vitrin.meta.graph import GraphClient, Json

LEAD_TERMS_SUBCODE = 1815089
# Language -> (form locale, text of the privacy policy link).
FORM_TEXTS = {"tr": ("TR_TR", "Gizlilik politikası"), "en": ("EN_US", "Privacy policy")}


@dataclass(frozen=True)
class SubmittedLead:
    external_id: str
    submitted_at: datetime
    full_name: str | None
    email: str | None
    phone: str | None


def find_lead_form(client: GraphClient, page_id: str, name_part: str) -> str | None:
    forms = client.iterate_edge(f"{page_id}/leadgen_forms", fields="name", limit=100)
    return next((form["id"] for form in forms if name_part in form["name"]), None)


def create_lead_form(
    client: GraphClient,
    page_id: str,
    name: str,
    *,
    language: str,
    privacy_policy_url: str,
    follow_up_url: str | None,
) -> str:
    locale, link_text = FORM_TEXTS[language]
    reply = client.post(
        f"{page_id}/leadgen_forms",
        name=name,
        locale=locale,
        questions=[{"type": "FULL_NAME"}, {"type": "EMAIL"}, {"type": "PHONE"}],
        privacy_policy={"url": privacy_policy_url, "link_text": link_text},
        follow_up_action_url=follow_up_url or f"https://www.facebook.com/{page_id}",
    )
    return str(reply["id"])


def parse_lead(entry: Json) -> SubmittedLead:
    answers = {
        field["name"].lower(): next(iter(field.get("values", [])), None)
        for field in entry.get("field_data", [])
    }
    return SubmittedLead(
        external_id=entry["id"],
        submitted_at=datetime.fromisoformat(entry["created_time"]),
        full_name=answers.get("full_name"),
        email=answers.get("email"),
        phone=answers.get("phone_number") or answers.get("phone"),
    )


def read_leads(client: GraphClient, form_id: str) -> list[SubmittedLead]:
    entries = client.iterate_edge(
        f"{form_id}/leads", fields="id,created_time,field_data", limit=100
    )
    return [parse_lead(entry) for entry in entries]
