from accounts.models import User
from core.querysets import filter_queryset


def test_repeated_filter_reads_the_current_rows(db):
    names = User.objects.values_list("display_name", flat=True)
    user = User.objects.create(email="ana@example.com", display_name="Ana")
    assert list(filter_queryset(names, id=user.id)) == ["Ana"]

    User.objects.update(display_name="Ana María")

    assert list(filter_queryset(names, id=user.id)) == ["Ana María"]
