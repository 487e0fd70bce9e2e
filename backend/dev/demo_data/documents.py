from dev.demo_data.context import DemoContext


def seed_documents(demo: DemoContext) -> None:
    """Add the documents of Casa Rincón."""
