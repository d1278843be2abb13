from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet

from config.errors import ApiError, NotFoundError
from job_templates.models import Template
from jobs.models import Job
from sync import services as sync


def list_starter_templates() -> QuerySet[Template]:
    return Template.objects.filter(user=None).order_by("name")


def list_templates(user_id: UUID) -> QuerySet[Template]:
    """Returns the starter templates, then the account's own."""
    templates = Template.objects.filter(Q(user_id=user_id) | Q(user=None))
    return templates.order_by(F("user").asc(nulls_first=True), "name")


def get_template(user_id: UUID, template_id: UUID) -> Template:
    template = list_templates(user_id).filter(id=template_id).first()
    if template is None:
        raise NotFoundError
    return template


def resolve_template_reference(user_id: UUID, template_id: UUID | None) -> UUID | None:
    if template_id is not None and _is_starter(template_id):
        return template_id
    return sync.resolve_reference(Template, user_id, template_id)


def put_template(
    user_id: UUID, template_id: UUID, values: Mapping[str, Any]
) -> tuple[Template, bool]:
    _refuse_starter(template_id)
    return sync.put_record(Template, user_id, template_id, values)


def delete_template(user_id: UUID, template_id: UUID) -> None:
    _refuse_starter(template_id)
    with sync.lock_account(user_id):
        template = sync.find_record(Template, user_id, template_id)
        if template is not None:
            sync.update_matching_records(Job.objects.filter(template=template), template=None)
            sync.delete_records([template])


def _is_starter(template_id: UUID) -> bool:
    return list_starter_templates().filter(id=template_id).exists()


def _refuse_starter(template_id: UUID) -> None:
    if _is_starter(template_id):
        message = "Starter templates can't be changed. Duplicate this one to make your own."
        raise ApiError(400, "invalid_input", message)
