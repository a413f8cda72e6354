"""Splits a job into steps that run concurrently."""

import asyncio
from collections.abc import Awaitable, Iterable, Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_into_chunks(items: Sequence[ItemT], size: int) -> list[Sequence[ItemT]]:
    return [items[start : start + size] for start in range(0, len(items), size)]


async def run_to_completion(steps: Iterable[Awaitable[None]]) -> None:
    """Run `steps` concurrently and raise the first error only after all of them have ended.

    A task group would cancel the other steps and lose work that is already paid for.
    """
    for result in await asyncio.gather(*steps, return_exceptions=True):
        if isinstance(result, BaseException):
            raise result
