"""Creates stored records for tests. Keyword arguments override the defaults."""

from decimal import Decimal
from uuid import uuid4

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import BusinessProfile
from accounts.services.credentials import create_account
from accounts.services.sessions import start_session
from billing.models import UsageRecord
from job_templates.models import Template
from jobs import storage
from jobs.models import Job, Recording, ScopeItem
from jobs.scope_hash import compute_item_hash, compute_scope_hash
from jobs.services.transcripts import save_transcript
from pricing.models import Quote, Rate
from pricing.totals import compute_line_total, compute_totals
from sync.services import lock_account, save_record
from transcription.schema import Segment, Transcript

PASSWORD = "plumb-level-square"


def create_user(email=None, **values):
    user = create_account(email or f"{uuid4().hex}@example.com", PASSWORD)
    for name, value in values.items():
        setattr(user, name, value)
    user.save()
    return user


def create_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user).access_token}")
    return client


def use_monthly_slots(user):
    for _ in range(user.plan.monthly_job_limit):
        UsageRecord.objects.create(user=user, job_id=uuid4(), counted_at=timezone.now())


def store_record(record):
    with lock_account(record.user_id):
        save_record(record)
    return record


def create_profile(user, **values):
    return store_record(
        BusinessProfile(id=user.id, user=user, **{"name": "Ridgeline Builders", **values})
    )


def create_job(user, **values):
    """The job is not counted against the plan. `PUT /jobs/{id}` creates one that is."""
    defaults = {"customer_name": "Dana Whitfield", "customer_email": "dana@example.com"}
    return store_record(Job(user=user, **{**defaults, **values}))


def create_item(job, **values):
    defaults = {
        "area": "Kitchen",
        "trade": "Painting",
        "description": "Paint walls",
        "quantity": Decimal(400),
        "unit": "sq ft",
    }
    return store_record(ScopeItem(user_id=job.user_id, job=job, **{**defaults, **values}))


def create_recording(job, content=b"stored audio", **values):
    recording_id = uuid4()
    path = storage.get_job_directory(job) / f"{recording_id}.m4a"
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    defaults = {"sha256": "0" * 64, "md5": "0" * 32, "size_bytes": len(content), "duration_sec": 60}
    return Recording.objects.create(
        id=recording_id, job=job, remote_key=storage.get_key(path), **{**defaults, **values}
    )


def create_transcript(job, texts=("Paint the kitchen walls.",)):
    """Each of `texts` becomes a segment of 5 seconds."""
    segments = [
        Segment(start_sec=index * 5, end_sec=index * 5 + 5, text=text)
        for index, text in enumerate(texts)
    ]
    with lock_account(job.user_id):
        return save_transcript(job, Transcript(segments=segments))


def create_rate(user, **values):
    defaults = {"trade": "Painting", "name": "Paint walls", "unit": "sq ft", "unit_price": 250}
    return store_record(Rate(user=user, **{**defaults, **values}))


def create_template(user, **values):
    tasks = [{"area": "Deck", "trade": "Carpentry", "description": "Replace deck boards"}]
    defaults = {"name": "Deck", "job_type": "deck", "tasks": tasks}
    return store_record(Template(user=user, **{**defaults, **values}))


def create_quote(job, unit_prices=None, tax_rate_pct=Decimal(0), **values):
    """Prices the job's included items from `unit_prices` (item id: cents), or else at $2.50."""
    items = list(job.items.all())
    lines = [
        _create_quote_line(item, (unit_prices or {}).get(item.id, 250))
        for item in items
        if not item.is_excluded
    ]
    totals = compute_totals([line["line_total"] for line in lines], Decimal(tax_rate_pct))
    defaults = {"scope_hash": compute_scope_hash(items), "lines": lines, **vars(totals)}
    return store_record(
        Quote(user_id=job.user_id, job=job, tax_rate_pct=tax_rate_pct, **{**defaults, **values})
    )


def _create_quote_line(item, unit_price):
    quantity = Decimal(1) if item.quantity is None else item.quantity
    return {
        "scope_item_id": str(item.id),
        "item_hash": compute_item_hash(item),
        "quantity": float(quantity),
        "is_quantity_defaulted": item.quantity is None,
        "unit_price": unit_price,
        "rate_id": None,
        "rate_name": None,
        "is_override": True,
        "line_total": compute_line_total(quantity, unit_price),
    }
