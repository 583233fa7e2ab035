from kithnote.assistant.router import router as assistant_router
from kithnote.attachments.router import router as attachments_router
from kithnote.auth.router import router as auth_router
from kithnote.catalog.router import router as catalog_router
from kithnote.circles.router import router as circles_router
from kithnote.concerns.router import router as concerns_router
from kithnote.dashboard.router import router as dashboard_router
from kithnote.doses.router import router as doses_router
from kithnote.exports.router import router as exports_router
from kithnote.health.router import router as health_router
from kithnote.invites.router import router as invites_router
from kithnote.medications.router import router as medications_router
from kithnote.members.router import router as members_router
from kithnote.notes.router import router as notes_router
from kithnote.notifications.router import router as notifications_router
from kithnote.observations.router import router as observations_router
from kithnote.support.router import router as support_router
from kithnote.use_cases.delete_account.router import router as delete_account_router
from kithnote.use_cases.list_circles.router import router as list_circles_router
from kithnote.use_cases.write_observations.router import router as write_observations_router

ROUTERS = [
    auth_router,
    catalog_router,
    circles_router,
    list_circles_router,
    observations_router,
    write_observations_router,
    invites_router,
    members_router,
    support_router,
    delete_account_router,
    concerns_router,
    notifications_router,
    notes_router,
    dashboard_router,
    assistant_router,
    medications_router,
    doses_router,
    attachments_router,
    exports_router,
    health_router,
]
