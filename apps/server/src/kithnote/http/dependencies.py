from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.config import Settings
from kithnote.database import SessionFactory


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_session_factory(request: Request) -> SessionFactory:
    return cast(SessionFactory, request.app.state.session_factory)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_session(session_factory: AppSessionFactory) -> AsyncIterator[AsyncSession]:
    async with session_factory() as session:
        yield session
        await session.commit()


# Function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
