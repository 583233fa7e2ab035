from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from kithnote.auth.dependencies import CurrentClaims, CurrentUser, get_current_user
from kithnote.http.dependencies import DatabaseSession
from kithnote.notifications import service
from kithnote.notifications.dependencies import AppPushGateway
from kithnote.notifications.schemas import (
    DeviceTokenRegistration,
    NotificationAcknowledgement,
    NotificationResponse,
)
from kithnote.pagination import Page, PageQuery

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[NotificationResponse]:
    """List what the phone has yet to show. Call it on `notification:new` and on each connection."""
    return await service.list_notifications(session, user, query)


@router.post("/notifications/acknowledge", status_code=HTTPStatus.NO_CONTENT)
async def acknowledge_notifications(
    body: NotificationAcknowledgement, user: CurrentUser, session: DatabaseSession
) -> None:
    """End the delivery of notifications that the phone has shown."""
    await service.acknowledge_notifications(session, user, body.notification_ids)


@router.put(
    "/me/device-token",
    status_code=HTTPStatus.NO_CONTENT,
    # The claims alone would accept a revoked auth session.
    dependencies=[Depends(get_current_user)],
)
async def register_device_token(
    body: DeviceTokenRegistration,
    claims: CurrentClaims,
    gateway: AppPushGateway,
    session: DatabaseSession,
) -> None:
    """Register this phone until it signs out."""
    await gateway.register_token(session, claims, body.token, body.platform)
