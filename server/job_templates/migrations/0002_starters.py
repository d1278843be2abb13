import json
from datetime import UTC, datetime
from pathlib import Path

from django.db import migrations

STARTER_TEMPLATES_PATH = Path(__file__).parents[1] / "starter_templates.json"


def create_starters(apps, schema_editor):
    template_model = apps.get_model("job_templates", "Template")
    for entry in json.loads(STARTER_TEMPLATES_PATH.read_text(encoding="utf-8")):
        template_model.objects.update_or_create(
            id=entry["id"],
            defaults={
                "name": entry["name"],
                "job_type": entry["jobType"],
                "tasks": entry["tasks"],
                "change_number": 0,
                "updated_at": datetime(2025, 1, 1, tzinfo=UTC),
            },
        )


class Migration(migrations.Migration):
    dependencies = [("job_templates", "0001_initial")]
    operations = [migrations.RunPython(create_starters, migrations.RunPython.noop)]
