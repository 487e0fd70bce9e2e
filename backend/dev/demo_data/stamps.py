from dev.demo_data.context import DemoContext


def seed_stamps(demo: DemoContext) -> None:
    """Add the stamps of Casa Rincón."""
