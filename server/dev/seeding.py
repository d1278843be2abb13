"""Fills an account with the sample business."""

import hashlib
import math
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from django.utils.text import slugify
from pydantic import BaseModel

from accounts.models import User
from accounts.services.credentials import create_account
from accounts.services.profile import put_profile
from billing.models import PlanId
from config.timestamps import get_current_time
from dev import sample_data
from dev.sample_data import SampleJob
from drafting.schema import Draft
from job_templates.models import Template
from job_templates.services import list_starter_templates
from jobs import storage
from jobs.models import APPROVED_STATUSES, Job, JobStatus, Recording, ScopeItem
from jobs.scope_hash import compute_item_hash, compute_scope_hash
from jobs.services.jobs import STATUSES_WITH_SCOPE, put_job
from jobs.services.transcripts import save_transcript
from pricing.models import Rate
from pricing.services import put_quote
from proposals.emails import create_message_id
from proposals.models import DeliveryStatus
from proposals.services.drafts import preview_proposal
from sync.services import create_records, lock_account, save_record
from transcription.schema import Transcript

SAMPLES_DIRECTORY = Path(__file__).with_name("samples")
STATUSES_WITH_TRANSCRIPT = (JobStatus.DRAFTING, JobStatus.FAILED, *STATUSES_WITH_SCOPE)


class Walkthrough(BaseModel):
    transcript: Transcript
    draft: Draft


def load_walkthrough(name: str) -> Walkthrough:
    return Walkthrough.model_validate_json((SAMPLES_DIRECTORY / f"{name}.json").read_bytes())


def seed_account(email: str, password: str) -> None:
    user = create_account(email, password)
    user.plan_id = PlanId.PRO
    user.save(update_fields=["plan"])
    with lock_account(user.id):
        put_profile(user, {**sample_data.PROFILE, "updated_at": get_current_time()})
        save_record(Template(user=user, **sample_data.TEMPLATE))
        create_records(
            [
                Rate(user=user, trade=trade, name=name, unit=unit, unit_price=unit_price)
                for trade, name, unit, unit_price in sample_data.RATES
            ]
        )
        for sample in sample_data.JOBS:
            _seed_job(user, sample)


def _seed_job(user: User, sample: SampleJob) -> None:
    job = _create_job(user, sample)
    walkthrough = load_walkthrough(sample.job_type)
    if sample.status != JobStatus.DRAFT_RECORDING:
        _add_recording(job, SAMPLES_DIRECTORY / f"{sample.job_type}.m4a", walkthrough.transcript)
    if sample.status in STATUSES_WITH_TRANSCRIPT:
        save_transcript(job, walkthrough.transcript)
    if sample.status in STATUSES_WITH_SCOPE:
        _add_items(job, walkthrough.draft)
    if sample.status in APPROVED_STATUSES:
        job.approved_at = job.created_at + timedelta(hours=1)
    if sample.status == JobStatus.SENT:
        job.sent_at = job.created_at + timedelta(hours=2)
    job.status = sample.status
    job.progress_pct = sample.progress_pct
    job.failure_reason = sample.failure_reason
    save_record(job)
    if sample.has_quote:
        _add_quote(job)
    if sample.status == JobStatus.SENT:
        _add_sent_proposal(user, job)


def _create_job(user: User, sample: SampleJob) -> Job:
    created_at = get_current_time() - timedelta(hours=sample.age_hours)
    values = {
        "customer_name": sample.customer_name,
        "customer_email": f"{slugify(sample.customer_name)}@example.com",
        "site_address": sample.site_address,
        "template_id": list_starter_templates().get(job_type=sample.job_type).id,
        "created_at": created_at,
        "updated_at": created_at,
    }
    job, _ = put_job(user.id, uuid4(), values)
    return job


def _add_recording(job: Job, audio_path: Path, transcript: Transcript) -> None:
    recording_id = uuid4()
    destination_path = storage.get_job_directory(job) / f"{recording_id}.m4a"
    destination_path.parent.mkdir(parents=True)
    audio = audio_path.read_bytes()
    destination_path.write_bytes(audio)
    Recording.objects.create(
        id=recording_id,
        job=job,
        remote_key=storage.get_key(destination_path),
        sha256=hashlib.sha256(audio).hexdigest(),
        md5=hashlib.md5(audio).hexdigest(),
        size_bytes=len(audio),
        duration_sec=math.ceil(transcript.segments[-1].end_sec),
    )


def _add_items(job: Job, draft: Draft) -> None:
    job.possibly_missed_segment_indexes = draft.possibly_missed_segment_indexes
    create_records(
        [
            ScopeItem(
                user_id=job.user_id, job=job, sort_order=index, **item.model_dump(by_alias=False)
            )
            for index, item in enumerate(draft.items)
        ]
    )


def _add_quote(job: Job) -> None:
    """Prices each included item from the sample rate whose name is its description."""
    rates_by_name = {rate.name: rate for rate in Rate.objects.filter(user_id=job.user_id)}
    lines = []
    for item in job.items.filter(is_excluded=False):
        rate = rates_by_name[item.description]
        lines.append(
            {
                "scope_item_id": item.id,
                "item_hash": compute_item_hash(item),
                "quantity": item.quantity,
                "is_quantity_defaulted": False,
                "unit_price": rate.unit_price,
                "rate_id": rate.id,
                "rate_name": rate.name,
                "is_override": False,
            }
        )
    values = {
        "job_id": job.id,
        "scope_hash": compute_scope_hash(job.items.all()),
        "tax_rate_pct": sample_data.PROFILE["tax_rate_pct"],
        "lines": lines,
        "updated_at": job.approved_at,
    }
    put_quote(job.user_id, uuid4(), values)


def _add_sent_proposal(user: User, job: Job) -> None:
    """Renders the PDF and records it as sent. No mail is sent."""
    proposal = preview_proposal(user, job.id, uuid4())
    proposal.recipient_email = job.customer_email
    proposal.delivery_status = DeliveryStatus.SENT
    proposal.message_id = create_message_id()
    proposal.attempted_at = proposal.sent_at = job.sent_at
    save_record(proposal)
