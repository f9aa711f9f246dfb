from datetime import timedelta

from vitrin.admin.dealer_removal import finish_removals
from vitrin.admin.invitations import SEND_TASK_NAME, send_due_invitations
from vitrin.core.jobs import register_task
from vitrin.social_accounts.removal import delete_archived_connections


@register_task(SEND_TASK_NAME, interval=timedelta(seconds=30))
def send_invitations() -> None:
    send_due_invitations()


@register_task("admin.finish_dealer_removals", interval=timedelta(seconds=15))
def finish_dealer_removals() -> None:
    finish_removals()
    delete_archived_connections()
