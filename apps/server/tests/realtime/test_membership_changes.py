from kithnote.circles.models import Role
from kithnote.events import EventName
from tests.factories.invites import accept_invite, create_invite
from tests.factories.observations import save_observation
from tests.factories.sockets import commit_event


def build_member_event(member):
    return ("member:changed", {"circleId": str(member.circle_id), "ids": [str(member.user_id)]})


async def test_circle_is_notified_of_a_new_member(sockets, owner, non_member):
    invite = await create_invite(owner)
    socket = await sockets.connect_member(owner)

    await accept_invite(non_member, invite["code"])

    assert await socket.drain_events() == [build_member_event(non_member)]


async def test_circle_is_notified_when_a_member_leaves(sockets, owner, viewer):
    socket = await sockets.connect_member(owner)

    await viewer.delete("membership")

    assert await socket.drain_events() == [build_member_event(viewer)]


async def test_removed_member_receives_the_removal_and_nothing_more(
    sockets, session_factory, owner, viewer
):
    socket = await sockets.connect_member(viewer)
    await owner.delete(f"members/{viewer.user_id}")

    await save_observation(owner, "heart_rate", 150)
    await commit_event(
        session_factory, EventName.MESSAGE_NEW, circle_id=owner.circle_id, user_id=viewer.user_id
    )

    assert await socket.drain_events() == [build_member_event(viewer)]


async def test_revoked_sensitive_access_applies_to_an_open_socket(sockets, members, owner):
    doctor = await members.add_member(owner.circle_id, Role.VIEWER, sensitive_access=True)
    socket = await sockets.connect_member(doctor)
    await owner.patch(f"members/{doctor.user_id}", json={"sensitiveAccess": False})

    await save_observation(owner, "heart_rate", 150, sensitive=True)

    assert await socket.drain_events() == [build_member_event(doctor)]


async def test_member_is_notified_when_the_circle_is_deleted(sockets, owner, viewer):
    socket = await sockets.connect_user(viewer)

    await owner.delete()

    assert await socket.drain_events() == [build_member_event(viewer)]


async def test_account_deletion_closes_the_socket(sockets, viewer):
    socket = await sockets.connect_member(viewer)

    await viewer.delete("/me")

    assert await socket.receive_event() == ("disconnect", None)
