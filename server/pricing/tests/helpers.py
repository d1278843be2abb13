from pathlib import Path

from django.core.files.uploadedfile import SimpleUploadedFile

SAMPLE_DIRECTORY = Path(__file__).with_name("rate_cards")
HEADER = "Trade,Name,Unit,Price\n"


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def preview_file(client, content):
    file = SimpleUploadedFile(
        "rates.csv", content.encode() if isinstance(content, str) else content
    )
    return client.post("/rates/import-preview", {"file": file}, format="multipart")


def get_rate_values(rates):
    return [(rate["trade"], rate["name"], rate["unit"], rate["unitPrice"]) for rate in rates]


def preview_rates(client, content):
    return get_rate_values(preview_file(client, content).json()["rates"])


def preview_skipped_rows(client, content):
    rows = preview_file(client, content).json()["skippedRows"]
    return [(row["rowNumber"], row["name"], row["reason"]) for row in rows]


def import_file(client, content):
    return client.post("/rates/import", {"rates": preview_file(client, content).json()["rates"]})


def list_rates(client):
    return get_rate_values(client.get("/rates").json())
