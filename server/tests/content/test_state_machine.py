from contextlib import suppress
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories.content import create_content_item
from vitrin.content.models import ContentState
from vitrin.content.state_machine import transition_content
from vitrin.core.database import db
from vitrin.core.errors import ConflictError


@pytest.mark.parametrize("state", ContentState)
def test_published_is_final(dealer, state):
    item = create_content_item(dealer, media=[], state=ContentState.PUBLISHED)

    with pytest.raises(ConflictError):
        transition_content(item, state)


@settings(max_examples=30)
@given(states=st.lists(st.sampled_from(ContentState), max_size=40))
def test_history_leads_from_draft_to_the_current_state(dealer, states):
    item = create_content_item(dealer, media=[])

    for state in states:
        with suppress(ConflictError):
            transition_content(item, state)
    db.session.commit()

    path = [ContentState.DRAFT, *(event.state for event in item.events)]
    assert [(event.previous_state, event.state) for event in item.events] == list(pairwise(path))
    assert path[-1] == item.state
