from typing import Any

from rest_framework.test import APIClient

from alpelo.households.models import Household


def fetch_page(client: APIClient, household: Household, cursor: str | None = None) -> Any:
    query = {"household_id": str(household.id)} | ({"since": cursor} if cursor else {})
    response = client.get("/sync", query)
    assert response.status_code == 200, response.content
    return response.json()


def fetch_pages(client: APIClient, household: Household, cursor: str | None = None) -> list[Any]:
    pages = [fetch_page(client, household, cursor)]
    while pages[-1]["has_more"]:
        assert len(pages) < 100, "the sync does not end"
        pages.append(fetch_page(client, household, pages[-1]["cursor"]))
    return pages


def fetch_cursor(client: APIClient, household: Household) -> str:
    """Return the cursor of a phone that is up to date."""
    return str(fetch_pages(client, household)[-1]["cursor"])


def get_row_ids(pages: list[Any], record_type: str) -> list[str]:
    return [row["id"] for page in pages for row in page["changes"].get(record_type, [])]
