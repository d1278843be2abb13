from django.db import migrations


def create_plans(apps, schema_editor):
    plan_model = apps.get_model("billing", "Plan")
    plan_model.objects.create(id="free", name="Free", monthly_job_limit=3)
    plan_model.objects.create(id="pro", name="Pro", monthly_job_limit=30)
    plan_model.objects.create(id="unlimited", name="Unlimited", monthly_job_limit=None)


class Migration(migrations.Migration):
    dependencies = [("billing", "0001_initial")]
    operations = [migrations.RunPython(create_plans, migrations.RunPython.noop)]
