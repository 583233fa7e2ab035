from kithnote.circles.models import Role
from kithnote.events import Event, EventName, publish_event
from tests.factories.observations import save_observation
from tests.factories.sockets import commit_event, serve_sockets_in_subprocess


def build_saved_event(member, observation):
    return ("observation:saved", {"circleId": str(member.circle_id), "ids": [observation["id"]]})


async def test_member_receives_the_ids_of_a_save(sockets, owner, viewer):
    socket = await sockets.connect_member(viewer)

    observation = await save_observation(owner, "heart_rate", 72)

    assert await socket.drain_events() == [build_saved_event(owner, observation)]


async def test_event_reaches_a_socket_of_another_process(settings, session_factory, owner, viewer):
    async with serve_sockets_in_subprocess(settings, session_factory) as sockets:
        socket = await sockets.connect_member(viewer)

        observation = await save_observation(owner, "heart_rate", 72)

        assert await socket.drain_events() == [build_saved_event(owner, observation)]


async def test_event_stays_within_its_circle(sockets, members, owner):
    socket = await sockets.connect_member(await members.create_owner("Sam"))

    await save_observation(owner, "heart_rate", 72)

    assert await socket.drain_events() == []


async def test_sensitive_event_skips_a_member_without_access(sockets, owner, viewer):
    socket = await sockets.connect_member(viewer)

    await save_observation(owner, "heart_rate", 72, sensitive=True)

    assert await socket.drain_events() == []


async def test_sensitive_event_reaches_a_member_with_access(sockets, members, owner):
    doctor = await members.add_member(owner.circle_id, Role.VIEWER, sensitive_access=True)
    socket = await sockets.connect_member(doctor)

    observation = await save_observation(owner, "heart_rate", 72, sensitive=True)

    assert await socket.drain_events() == [build_saved_event(owner, observation)]


async def test_events_of_one_commit_keep_their_order_and_own_audiences(
    sockets, session_factory, viewer
):
    socket = await sockets.connect_member(viewer)
    sensitive_flags = {
        EventName.OBSERVATION_SAVED: False,
        EventName.CONCERN_OPENED: True,
        EventName.NOTE_CHANGED: False,
    }

    async with session_factory.begin() as session:
        for name, sensitive in sensitive_flags.items():
            event = Event(name=name, circle_id=viewer.circle_id, sensitive=sensitive)
            await publish_event(session, event)

    names = [name for name, _ in await socket.drain_events()]
    assert names == ["observation:saved", "note:changed"]


async def test_sensitive_event_reaches_its_author(sockets, contributor):
    socket = await sockets.connect_member(contributor)

    observation = await save_observation(contributor, "heart_rate", 72, sensitive=True)

    assert await socket.drain_events() == [build_saved_event(contributor, observation)]


async def test_event_with_a_user_id_reaches_only_that_user(
    sockets, session_factory, owner, contributor
):
    owner_socket = await sockets.connect_member(owner)
    contributor_socket = await sockets.connect_user(contributor)

    await commit_event(
        session_factory,
        EventName.EXTRACTION_READY,
        circle_id=owner.circle_id,
        user_id=contributor.user_id,
    )

    assert await owner_socket.drain_events() == []
    assert await contributor_socket.drain_events() == [
        ("extraction:ready", {"circleId": str(owner.circle_id), "ids": []})
    ]
