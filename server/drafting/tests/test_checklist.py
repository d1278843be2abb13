import json
from pathlib import Path

import pytest

from drafting.schema import ChecklistTask
from test_support.drafts import draft_lines

TEMPLATES_PATH = Path(__file__).parents[2] / "job_templates" / "starter_templates.json"
CHECKLISTS = {
    template["jobType"]: [ChecklistTask(**task) for task in template["tasks"]]
    for template in json.loads(TEMPLATES_PATH.read_text(encoding="utf-8"))
}


def list_flags(word, *lines, checklist=CHECKLISTS["kitchen"]):
    items = draft_lines(*lines, checklist=checklist).items
    return [(item.flag, item.is_excluded) for item in items if word in item.description]


def test_unmentioned_backsplash_is_assumed():
    assert list_flags("backsplash", "We will replace the sink.") == [("assumed", False)]


def test_agreed_task_is_listed_once():
    assert list_flags("backsplash", "We will install a backsplash.") == [("none", False)]


def test_declined_task_is_excluded_not_assumed():
    assert list_flags("backsplash", "Skip the backsplash.") == [("none", True)]


def test_replacing_covers_the_removal_task():
    assert list_flags("countertops", "We will replace the countertops.") == [("none", False)]


def test_painting_does_not_cover_the_installation_task():
    flags = list_flags("base cabinets", "We will paint the base cabinets.")

    assert flags == [("none", False), ("assumed", False)]


def test_assumed_task_takes_the_spoken_name_of_its_area():
    lines = ["This is the hall bath.", "Replace the toilet."]

    items = draft_lines(*lines, checklist=CHECKLISTS["bath"]).items

    assert {item.area for item in items} == {"Hall bath"}


def test_custom_task_outside_the_lexicon_is_assumed():
    checklist = [ChecklistTask(area="Roof", trade="General", description="Polish weathervane")]

    assert list_flags("weathervane", "Hello.", checklist=checklist) == [("assumed", False)]


@pytest.mark.parametrize("job_type", CHECKLISTS)
def test_every_task_is_assumed_when_no_work_was_discussed(job_type):
    items = draft_lines("Hello.", checklist=CHECKLISTS[job_type]).items

    assert [item.description for item in items] == [
        task.description for task in CHECKLISTS[job_type]
    ]
