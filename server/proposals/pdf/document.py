"""Everything that a proposal prints, as final text. The template adds only layout and labels."""

from typing import Literal

from pydantic import BaseModel

PriceDisplay = Literal["itemized", "area_totals", "total_only"]


class Business(BaseModel):
    name: str
    address: str
    phone: str
    email: str
    license_no: str


class Customer(BaseModel):
    name: str
    site_address: str


class Line(BaseModel):
    description: str
    quantity: str
    unit_price: str = ""
    amount: str = ""
    is_priced_separately: bool = False


class Trade(BaseModel):
    name: str
    lines: list[Line]


class Area(BaseModel):
    name: str
    trades: list[Trade]
    total: str = ""


class Exclusion(BaseModel):
    area: str
    description: str


class SummaryRow(BaseModel):
    label: str
    amount: str


class Pricing(BaseModel):
    display: PriceDisplay
    summary_rows: list[SummaryRow]
    total_label: str
    total: str
    note: str


class ProposalDocument(BaseModel):
    number: str
    revision: int
    issue_date: str
    expiry_date: str
    business: Business
    customer: Customer
    areas: list[Area]
    exclusions: list[Exclusion]
    pricing: Pricing | None
    terms: str
