from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete

from kithnote.attachments.models import StoredImage
from kithnote.attachments.storage import delete_image
from kithnote.database import SessionFactory, get_current_time

# A younger orphan may belong to an upload that is about to commit.
UPLOAD_GRACE_PERIOD = timedelta(minutes=1)


async def purge_orphaned_images(session_factory: SessionFactory, upload_directory: Path) -> None:
    """Delete the files that no attachment uses. An index finds them; no directory is scanned."""
    async with session_factory.begin() as session:
        image_ids = await session.scalars(
            delete(StoredImage)
            .where(
                StoredImage.attachment_id.is_(None),
                StoredImage.created_at <= get_current_time() - UPLOAD_GRACE_PERIOD,
            )
            .returning(StoredImage.id)
        )
        for image_id in image_ids:
            await delete_image(upload_directory, image_id)
