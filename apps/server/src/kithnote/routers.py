from kithnote.auth.router import router as auth_router
from kithnote.catalog.router import router as catalog_router
from kithnote.circles.router import router as circles_router
from kithnote.observations.router import router as observations_router
from kithnote.use_cases.list_circles.router import router as list_circles_router
from kithnote.use_cases.write_observations.router import router as write_observations_router

ROUTERS = [
    auth_router,
    catalog_router,
    circles_router,
    list_circles_router,
    observations_router,
    write_observations_router,
]
