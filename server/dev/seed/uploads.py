from dev.seed.context import SeedContext


async def create_seed_data(context: SeedContext) -> None:
    pass
