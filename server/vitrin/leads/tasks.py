from datetime import timedelta

from vitrin.core.jobs import register_task
from vitrin.leads import service


@register_task("leads.delete_expired_leads", interval=timedelta(hours=1))
def delete_expired_leads() -> None:
    service.delete_expired_leads()
