from collections.abc import Awaitable, Callable

from httpx import AsyncClient

from bellnote.users.models import User

SignIn = Callable[[User], Awaitable[AsyncClient]]
RunJobs = Callable[[], Awaitable[None]]
