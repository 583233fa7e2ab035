from datetime import UTC, datetime

from tests.factories.observations import build_row, format_time_ago, save_rows

# A Friday afternoon in New York, far from midnight and from a clock change.
NOW = datetime(2026, 7, 17, 19, 0, tzinfo=UTC)


async def save_daily_values(member, item_code, values, **overrides):
    """Save one of `values` a day, ending today. None leaves its day without an entry."""
    rows = [
        build_row(item_code, value, observedAt=format_time_ago(days=days_ago), **overrides)
        for days_ago, value in enumerate(reversed(values))
        if value is not None
    ]
    await save_rows(member, *rows)


async def get_trends(member, range_days=7):
    dashboard = await member.get_json("dashboard", rangeDays=range_days)
    return {trend["code"]: trend for trend in dashboard["trends"]}


async def get_trend(member, code, range_days=7):
    return (await get_trends(member, range_days))[code]


async def get_points(member, code, range_days=7):
    return (await get_trend(member, code, range_days))["series"][0]["points"]


async def get_values_by_date(member, code):
    points = await get_points(member, code)
    return {point["date"]: point["value"] for point in points if point["value"] is not None}
