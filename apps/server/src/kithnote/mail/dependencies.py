from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Request

from kithnote.http.dependencies import AppSessionFactory
from kithnote.mail.tasks import deliver_mail


async def get_mail_scheduler(
    request: Request, background_tasks: BackgroundTasks, session_factory: AppSessionFactory
) -> Callable[[UUID], None]:
    gateway = request.app.state.gateways.mail
    return lambda mail_id: background_tasks.add_task(
        deliver_mail, session_factory, gateway, mail_id
    )


# Attempts a queued mail right after the response, ahead of the worker's next sweep.
MailScheduler = Annotated[Callable[[UUID], None], Depends(get_mail_scheduler)]
