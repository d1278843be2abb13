from drafting.lexicon.tables import ACTIONS, MODIFIERS, OBJECTS

UNITS = {"each", "sq ft", "lin ft", "sq yd", "cu yd", "square", "sheet", "gal", "hr", "day"}


def test_objects_cover_twenty_trades():
    assert len({work_object.trade for work_object in OBJECTS.values()}) == 20


def test_objects_use_standard_units():
    assert {unit for work_object in OBJECTS.values() for unit in work_object.units} <= UNITS


def test_parents_are_objects():
    assert {name for item in OBJECTS.values() for name in item.parent_names} <= set(OBJECTS)


def test_implied_objects_exist():
    entries = [*ACTIONS.values(), *MODIFIERS.values()]

    assert {entry.implied_object_name for entry in entries} - {None} <= set(OBJECTS)


def test_actions_use_the_trades_of_objects():
    trades = {work_object.trade for work_object in OBJECTS.values()}

    assert {action.trade for action in ACTIONS.values()} - {None} <= trades
