import pytest

from tests.factories.dashboard import NOW


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(NOW)
