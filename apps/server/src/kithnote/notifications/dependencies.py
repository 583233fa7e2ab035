from collections.abc import Callable
from typing import Annotated, cast

from fastapi import BackgroundTasks, Depends, Request

from kithnote.http.dependencies import AppSessionFactory
from kithnote.mail.dependencies import MailScheduler
from kithnote.notifications.gateway import PushGateway
from kithnote.notifications.queueing import QueuedDeliveries
from kithnote.notifications.tasks import deliver_notifications


async def get_push_gateway(request: Request) -> PushGateway:
    return cast(PushGateway, request.app.state.gateways.push)


AppPushGateway = Annotated[PushGateway, Depends(get_push_gateway)]


async def get_delivery_scheduler(
    gateway: AppPushGateway,
    background_tasks: BackgroundTasks,
    session_factory: AppSessionFactory,
    schedule_mail: MailScheduler,
) -> Callable[[QueuedDeliveries], None]:
    def schedule_deliveries(deliveries: QueuedDeliveries) -> None:
        if deliveries.notification_ids:
            background_tasks.add_task(
                deliver_notifications, session_factory, gateway, deliveries.notification_ids
            )
        for mail_id in deliveries.mail_ids:
            schedule_mail(mail_id)

    return schedule_deliveries


# Attempts queued deliveries right after the response, ahead of the worker's next sweep.
DeliveryScheduler = Annotated[Callable[[QueuedDeliveries], None], Depends(get_delivery_scheduler)]
