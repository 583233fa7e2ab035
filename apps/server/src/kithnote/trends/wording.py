from datetime import date


def format_count(count: int, noun: str) -> str:
    """`noun` must have a regular plural."""
    return f"1 {noun}" if count == 1 else f"{count:,} {noun}s"


def format_day_count(day_count: int) -> str:
    return format_count(day_count, "day")


def format_short_date(day: date) -> str:
    return f"{day:%b} {day.day}"
