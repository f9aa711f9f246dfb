"""What a dealer user does with a content item."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import delete, select

from vitrin.approvals.models import Approval
from vitrin.content.actions import (
    SUBMITTED_STATES,
    ContentAction,
    check_action,
    list_duplicate_platforms,
)
from vitrin.content.models import ContentItem, ContentState
from vitrin.content.scheduling import validate_local_time
from vitrin.content.schemas import ContentCreation, ContentRescheduling, ContentUpdate
from vitrin.content.submission import return_to_draft, route_content, schedule_content
from vitrin.content.validation import ContentValues, raise_field_errors
from vitrin.content.values import (
    check_values,
    merge_update,
    parse_values,
    read_values,
    write_values,
)
from vitrin.core.database import db
from vitrin.core.errors import ForbiddenError, check_version
from vitrin.core.resources import Resource
from vitrin.notifications.sockets import emit_dealer_change
from vitrin.organizations.models import Dealer, User
from vitrin.organizations.scope import get_dealer_record, get_own_dealer


def emit_content_change(dealer: Dealer) -> None:
    emit_dealer_change(dealer, Resource.CONTENT, Resource.APPROVALS)


def lock_active_dealer(user: User) -> Dealer:
    """The lock serializes repeated creations, and orders a change against archiving the dealer."""
    dealer = get_own_dealer(user, lock=True)
    if dealer.archived_at is not None:
        raise ForbiddenError
    return dealer


def lock_content(user: User, content_id: UUID) -> ContentItem:
    lock_active_dealer(user)
    return get_dealer_record(user, ContentItem, content_id, lock=True)


def lock_for_action(
    user: User, content_id: UUID, version: int, action: ContentAction
) -> ContentItem:
    item = lock_content(user, content_id)
    check_version(item.version, version)
    check_action(item, action)
    return item


def create_draft(user: User, content_id: UUID, values: ContentValues) -> ContentItem:
    """Return the existing item, unchanged, if `content_id` was already created."""
    dealer = lock_active_dealer(user)
    if db.session.get(ContentItem, content_id) is not None:
        return get_dealer_record(user, ContentItem, content_id)
    item = ContentItem(id=content_id, dealer=dealer, author=user)
    write_values(item, values)
    db.session.add(item)
    db.session.flush()
    emit_dealer_change(dealer, Resource.CONTENT)
    return item


def create_content(user: User, creation: ContentCreation) -> ContentItem:
    return create_draft(user, creation.id, parse_values(user, creation))


def duplicate_content(user: User, content_id: UUID, duplicate_id: UUID) -> ContentItem:
    source = lock_content(user, content_id)
    if db.session.get(ContentItem, duplicate_id) is not None:
        return get_dealer_record(user, ContentItem, duplicate_id)
    check_action(source, ContentAction.DUPLICATE)
    values = replace(
        read_values(source),
        platforms=list_duplicate_platforms(source),
        publish_now=False,
        local_time=None,
    )
    duplicate = create_draft(user, duplicate_id, values)
    if source.state == ContentState.FAILED:
        duplicate.replaced_item_id = source.id
    return duplicate


def update_content(user: User, content_id: UUID, update: ContentUpdate) -> ContentItem:
    item = lock_content(user, content_id)
    values = merge_update(user, read_values(item), update)
    check_action(item, ContentAction.EDIT)
    return apply_edit(user, item, update.version, values)


def reschedule_content(user: User, content_id: UUID, request: ContentRescheduling) -> ContentItem:
    item = lock_content(user, content_id)
    check_action(item, ContentAction.RESCHEDULE)
    local_time = request.scheduled_local_time
    raise_field_errors(validate_local_time(local_time, item.dealer.timezone))
    values = replace(read_values(item), publish_now=False, local_time=local_time)
    return apply_edit(user, item, request.version, values)


def apply_edit(user: User, item: ContentItem, version: int, values: ContentValues) -> ContentItem:
    is_reopened = item.state in (ContentState.REJECTED, ContentState.FAILED)
    # An edit that changes nothing keeps its approval. It may also repeat a request whose
    # response was lost, so its version is not compared.
    if values == read_values(item) and not is_reopened:
        return item
    check_version(item.version, version)
    is_submitted = item.state in SUBMITTED_STATES
    if is_submitted:
        check_values(item.dealer, values)
    write_values(item, values)
    item.version += 1
    if is_submitted:
        route_content(item, user)
    elif is_reopened:
        return_to_draft(item, user)
    emit_content_change(item.dealer)
    return item


def submit_content(user: User, content_id: UUID, version: int) -> ContentItem:
    item = lock_for_action(user, content_id, version, ContentAction.SUBMIT)
    check_values(item.dealer, read_values(item))
    route_content(item, user)
    emit_content_change(item.dealer)
    return item


def publish_content_now(user: User, content_id: UUID, version: int) -> ContentItem:
    """Schedule an item that was approved after its time, without a second review."""
    item = lock_for_action(user, content_id, version, ContentAction.PUBLISH_NOW)
    item.publish_now = True
    check_values(item.dealer, read_values(item))
    schedule_content(item, user)
    emit_content_change(item.dealer)
    return item


def withdraw_content(user: User, content_id: UUID, version: int) -> ContentItem:
    item = lock_for_action(user, content_id, version, ContentAction.WITHDRAW)
    return_to_draft(item, user)
    emit_content_change(item.dealer)
    return item


def withdraw_dealer_content(dealer: Dealer, actor: User | None) -> None:
    """Return every pending, approved and scheduled item of `dealer` to draft."""
    items = db.session.scalars(
        select(ContentItem)
        .where(ContentItem.dealer_id == dealer.id, ContentItem.state.in_(SUBMITTED_STATES))
        .order_by(ContentItem.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    for item in items:
        return_to_draft(item, actor)
    emit_content_change(dealer)


def delete_content(user: User, content_id: UUID) -> None:
    item = lock_content(user, content_id)
    check_action(item, ContentAction.DELETE)
    db.session.execute(delete(Approval).where(Approval.subject_id == item.id))
    for replacement in item.replacements:
        replacement.replaced_item_id = item.replaced_item_id
    emit_content_change(item.dealer)
    db.session.delete(item)
