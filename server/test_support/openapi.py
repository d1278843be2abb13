"""Reads openapi.yaml, and fills an account with one record of each kind that its routes take."""

from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4

import yaml
from django.conf import settings
from PIL import Image

from accounts.services.logos import replace_logo
from proposals.services.drafts import preview_proposal
from test_support import factories

SCHEMA_PATH = settings.BASE_DIR / "openapi.yaml"
SCHEMA = yaml.safe_load(SCHEMA_PATH.read_text(encoding="utf-8"))

# The kind of record that a path's first segment, or a body field, refers to.
KINDS_BY_ID_FIELD = {
    "itemIds": "items",
    "jobId": "jobs",
    "proposalId": "proposals",
    "rateId": "rates",
    "recordingId": "recordings",
    "scopeItemId": "items",
    "templateId": "templates",
}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.id


OPERATIONS = [
    Operation(definition["operationId"], method, path, definition)
    for path, definitions in SCHEMA["paths"].items()
    for method, definition in definitions.items()
]


def get_path_kind(path):
    return path.split("/")[1]


def encode_logo():
    buffer = BytesIO()
    Image.new("RGB", (8, 8), "purple").save(buffer, "PNG")
    return buffer.getvalue()


def fill_account(user, text):
    """Creates records that each hold `text`, and returns their ids by kind."""
    factories.create_profile(user, name=text)
    replace_logo(user, BytesIO(encode_logo()))
    template = factories.create_template(user, name=text)
    rate = factories.create_rate(user, name=text)
    job = factories.create_job(user, customer_name=text, status="approved", template=template)
    item = factories.create_item(job, description=text, rate=rate)
    factories.create_transcript(job, [text])
    records = {
        "items": item,
        "jobs": job,
        "quotes": factories.create_quote(job),
        "proposals": preview_proposal(user, job.id, uuid4()),
        "rates": rate,
        "recordings": factories.create_recording(job, text.encode()),
        "templates": template,
    }
    return {kind: str(record.id) for kind, record in records.items()}
