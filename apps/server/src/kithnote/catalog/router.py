from fastapi import APIRouter

from kithnote.catalog.schemas import Catalog
from kithnote.catalog.service import CATALOG

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
async def get_catalog() -> Catalog:
    return CATALOG
