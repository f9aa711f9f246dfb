from datetime import timedelta
from uuid import UUID

from vitrin.core.jobs import Queue, register_task
from vitrin.metrics import account_pulls, dispatch


@register_task("metrics.dispatch_pulls", interval=timedelta(seconds=10), queue=Queue.DISPATCH)
def dispatch_pulls() -> None:
    dispatch.discover_accounts()
    dispatch.enqueue_due_pulls()


@register_task("metrics.pull_account")
def pull_account(pull_id: UUID, lease_number: int) -> None:
    account_pulls.pull_account(pull_id, lease_number)
