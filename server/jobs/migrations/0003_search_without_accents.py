"""Rebuilds the search vectors without accents.

`unaccent` is a trusted extension, so the database's owner can create it. A generated column cannot
call the `unaccent` function, which is not immutable, but can name a configuration that uses it.
"""

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.operations import UnaccentExtension
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import migrations, models


def create_configuration(name, source_name, word_dictionary):
    return migrations.RunSQL(
        f"""
        CREATE TEXT SEARCH CONFIGURATION {name} (COPY = {source_name});
        ALTER TEXT SEARCH CONFIGURATION {name}
            ALTER MAPPING FOR word, hword, hword_part WITH unaccent, {word_dictionary};
        ALTER TEXT SEARCH CONFIGURATION {name}
            ALTER MAPPING FOR numword, numhword, hword_numpart WITH unaccent, simple;
        """,
        f"DROP TEXT SEARCH CONFIGURATION {name}",
    )


def replace_search_vector(model_name, index_name, field_names):
    """A generated column's expression cannot be altered. Adding the column fills every row."""
    field = models.GeneratedField(
        expression=SearchVector(*field_names, config="english_unaccent")
        + SearchVector(*field_names, config="simple_unaccent"),
        output_field=SearchVectorField(),
        db_persist=True,
    )
    return [
        migrations.RemoveIndex(model_name, index_name),
        migrations.RemoveField(model_name, "search_vector"),
        migrations.AddField(model_name, "search_vector", field),
        migrations.AddIndex(model_name, GinIndex(fields=["search_vector"], name=index_name)),
    ]


class Migration(migrations.Migration):
    dependencies = [("jobs", "0002_initial")]

    operations = [
        UnaccentExtension(),
        create_configuration("english_unaccent", "english", "english_stem"),
        create_configuration("simple_unaccent", "simple", "simple"),
        *replace_search_vector("transcriptsegment", "segment_search", ["text"]),
        *replace_search_vector("scopeitem", "item_search", ["area", "description"]),
        # The planner has no statistics for a new column, and adding one triggers no autovacuum.
        migrations.RunSQL("ANALYZE jobs_transcriptsegment, jobs_scopeitem", migrations.RunSQL.noop),
    ]
