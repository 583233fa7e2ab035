from sqlalchemy import func, select


async def count_rows(session_factory, table):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(table))
