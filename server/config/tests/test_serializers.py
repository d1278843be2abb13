from decimal import Decimal

from jobs.serializers import JobSerializer, ScopeItemSerializer
from test_support.factories import create_item, create_rate


def test_flat_list_represents_each_record_as_its_serializer_does(user, job):
    items = [
        create_item(job, quantity=Decimal("2.5"), rate=create_rate(user), flag="unclear"),
        create_item(job, quantity=None, unit=None),
    ]

    assert ScopeItemSerializer(items, many=True).data == [
        ScopeItemSerializer(item).data for item in items
    ]


def test_each_instance_keeps_its_own_cached_fields():
    first, second = JobSerializer(), JobSerializer()

    fields = [first.fields["customer_name"], second.fields["customer_name"]]

    assert [field.parent for field in fields] == [first, second]
