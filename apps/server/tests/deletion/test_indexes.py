from kithnote.database import Base
from kithnote.users.models import User


def is_indexed(column):
    return any(index.columns[0] is column for index in column.table.indexes)


def test_every_reference_to_a_user_is_indexed():
    unindexed_columns = [
        str(key.parent)
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.references(User.__table__) and not is_indexed(key.parent)
    ]
    assert unindexed_columns == []
