"""The invented business that `seed` creates. samples/ holds its walkthroughs, spoken by flite."""

from dataclasses import dataclass
from decimal import Decimal

from jobs.models import JobStatus

PROFILE = {
    "name": "Ridgeline Remodeling",
    "phone": "(503) 555-0142",
    "email": "office@ridgeline.example",
    "address": "2140 Alder Street\nPortland, OR 97205",
    "license_no": "CCB 204817",
    "tax_rate_pct": Decimal(8),
    "proposal_terms": (
        "A 30% deposit reserves your start date. The balance is due on completion.\n"
        "Changes to the scope are priced and agreed in writing before the work starts."
    ),
}

# (trade, name, unit, unit price in cents)
RATES = [
    ("Cabinets", "Install shaker cabinets", "lin ft", 31_000),
    ("Cabinets", "Install 30-inch vanity", "each", 54_000),
    ("Carpentry", "Replace baseboard", "lin ft", 850),
    ("Countertops", "Install quartz countertops", "sq ft", 8_500),
    ("Demolition", "Remove cabinets", "lin ft", 2_800),
    ("Demolition", "Remove floor tile", "sq ft", 450),
    ("Drywall", "Patch drywall holes", "each", 6_500),
    ("Electrical", "Add outlet", "each", 16_500),
    ("Electrical", "Install recessed light", "each", 18_500),
    ("Electrical", "Replace exhaust fan", "each", 32_500),
    ("Flooring", "Install vinyl plank flooring", "sq ft", 675),
    ("General", "Trip fee", "each", 7_500),
    ("Painting", "Paint ceiling", "sq ft", 275),
    ("Painting", "Paint doors", "each", 9_500),
    ("Painting", "Paint walls", "sq ft", 250),
    ("Plumbing", "Install faucet", "each", 22_500),
    ("Plumbing", "Install undermount sink", "each", 42_500),
    ("Plumbing", "Replace toilet", "each", 38_500),
    ("Tile", "Install porcelain floor tile", "sq ft", 1_400),
]

TEMPLATE = {
    "name": "Deck repair",
    "job_type": "deck",
    "tasks": [
        {"area": "Deck", "trade": "Carpentry", "description": "Replace rotted deck boards"},
        {"area": "Deck", "trade": "Carpentry", "description": "Tighten or replace railings"},
        {"area": "Deck", "trade": "Painting", "description": "Wash and stain deck"},
    ],
}


@dataclass(frozen=True)
class SampleJob:
    status: JobStatus
    customer_name: str
    site_address: str
    # The name of a walkthrough in samples/, and the job type of a starter template.
    job_type: str
    age_hours: float
    progress_pct: int = 0
    failure_reason: str | None = None
    has_quote: bool = False


JOBS = [
    SampleJob(JobStatus.REVIEW, "Dana Whitfield", "418 Maple Avenue", "kitchen", 0.5),
    SampleJob(JobStatus.DRAFTING, "Marcus Bell", "77 Harbor Lane", "bath", 1, progress_pct=40),
    SampleJob(
        JobStatus.TRANSCRIBING, "Priya Raman", "9 Cedar Court", "kitchen", 2, progress_pct=65
    ),
    SampleJob(JobStatus.QUEUED, "Tom Okafor", "1502 Summit Drive", "painting", 3),
    SampleJob(JobStatus.DRAFT_RECORDING, "Helen Brandt", "63 Orchard Road", "painting", 5),
    SampleJob(JobStatus.APPROVED, "Sofía Peña", "250 Willow Street", "bath", 26, has_quote=True),
    SampleJob(JobStatus.APPROVED, "Grace Lindqvist", "31 Birch Way", "painting", 50),
    SampleJob(
        JobStatus.FAILED,
        "Walter Kim",
        "880 Ridge Road",
        "bath",
        75,
        failure_reason="Draft could not be built",
    ),
    SampleJob(JobStatus.SENT, "Linh Nguyễn", "12 Juniper Place", "painting", 120, has_quote=True),
    SampleJob(
        JobStatus.SENT, "Robert Alvarez", "5406 Lakeview Terrace", "bath", 980, has_quote=True
    ),
]
