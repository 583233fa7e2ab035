from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID, uuid4

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.database import get_current_time
from kithnote.mail.models import OutgoingMail

DEFAULT_MAIL_LIFETIME = timedelta(days=7)

_TEMPLATES = Environment(
    loader=PackageLoader("kithnote", "."),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
)


def queue_mail(
    session: AsyncSession,
    *,
    recipient: str,
    subject: str,
    template_path: str,
    context: Mapping[str, object],
    circle_id: UUID | None = None,
    lifetime: timedelta = DEFAULT_MAIL_LIFETIME,
) -> UUID:
    """Queue a mail that is sent only if `session` commits, and return its id.

    `template_path` is relative to the package. A mail with `circle_id` is deleted with that circle.
    """
    mail = OutgoingMail(
        id=uuid4(),
        circle_id=circle_id,
        recipient=recipient,
        subject=subject,
        body=_TEMPLATES.get_template(template_path).render(context),
        expires_at=get_current_time() + lifetime,
    )
    session.add(mail)
    return mail.id
