from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from kithnote.attachments import service
from kithnote.attachments.images import reencode_image
from kithnote.attachments.schemas import AttachmentResponse, ImageVariant
from kithnote.attachments.storage import read_image
from kithnote.attachments.uploads import UPLOAD_REQUEST_BODY, read_upload
from kithnote.circles.dependencies import ContributorAccess, MemberAccess
from kithnote.http.dependencies import AppSettings, DatabaseSession
from kithnote.observations.models import Observation
from kithnote.observations.reads import get_observation
from kithnote.observations.writes import get_own_observation
from kithnote.pagination import Page
from kithnote.rate_limits.dependencies import AppRateLimiter
from kithnote.rate_limits.service import RateLimit

UPLOADS_PER_USER = RateLimit("uploads_per_user", 200, timedelta(days=1))

router = APIRouter(
    prefix="/circles/{circle_id}/observations/{observation_id}/attachments", tags=["attachments"]
)


class JpegResponse(Response):
    media_type = "image/jpeg"


async def get_visible_observation(
    observation_id: UUID, access: MemberAccess, session: DatabaseSession
) -> Observation:
    return await get_observation(session, access, observation_id)


VisibleObservation = Annotated[Observation, Depends(get_visible_observation)]


@router.post("", status_code=HTTPStatus.CREATED, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_attachment(
    observation_id: UUID,
    request: Request,
    access: ContributorAccess,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> AttachmentResponse:
    """Add a photo to one of the user's own saved observations."""
    await rate_limiter.enforce_limit(UPLOADS_PER_USER, access.user.id)
    await get_own_observation(session, access, observation_id)
    # Returns the connection to the pool while a slow upload arrives.
    await session.commit()
    attachment_id, content = await read_upload(request)
    image = await reencode_image(content)
    attachment = await service.create_attachment(
        session, access, observation_id, attachment_id, image, settings.upload_directory
    )
    return AttachmentResponse.model_validate(attachment)


@router.get("")
async def list_attachments(
    observation: VisibleObservation, session: DatabaseSession
) -> Page[AttachmentResponse]:
    attachments = await service.list_attachments(session, observation)
    return Page(items=[AttachmentResponse.model_validate(attachment) for attachment in attachments])


@router.get("/{attachment_id}/{variant}", response_class=JpegResponse)
async def download_attachment(
    attachment_id: UUID,
    variant: ImageVariant,
    observation: VisibleObservation,
    session: DatabaseSession,
    settings: AppSettings,
) -> JpegResponse:
    stored_image = await service.get_stored_image(session, observation, attachment_id)
    return JpegResponse(await read_image(settings.upload_directory, stored_image.id, variant))


@router.delete("/{attachment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_attachment(
    attachment_id: UUID,
    access: ContributorAccess,
    observation: VisibleObservation,
    session: DatabaseSession,
) -> None:
    await service.delete_attachment(session, access, observation, attachment_id)
