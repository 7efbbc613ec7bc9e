from django.db import migrations

# The prefix lengths cover the first 8 characters of a token after its 2-character header.
CREATE_TABLE = """
    CREATE VIRTUAL TABLE search_fts USING fts5(
        terms,
        content = 'search_searchentry',
        content_rowid = 'id',
        tokenize = 'ascii',
        prefix = '3 4 5 6 7 8 9 10',
        detail = none,
        columnsize = 0
    )
"""
# Entries are replaced and never updated, so no update trigger exists.
CREATE_INSERT_TRIGGER = """
    CREATE TRIGGER search_fts_insert AFTER INSERT ON search_searchentry BEGIN
        INSERT INTO search_fts (rowid, terms) VALUES (new.id, new.terms);
    END
"""
CREATE_DELETE_TRIGGER = """
    CREATE TRIGGER search_fts_delete AFTER DELETE ON search_searchentry BEGIN
        INSERT INTO search_fts (search_fts, rowid, terms) VALUES ('delete', old.id, old.terms);
    END
"""


class Migration(migrations.Migration):
    dependencies = [("search", "0001_initial")]

    operations = [
        migrations.RunSQL([CREATE_TABLE], ["DROP TABLE search_fts"]),
        migrations.RunSQL([CREATE_INSERT_TRIGGER], ["DROP TRIGGER search_fts_insert"]),
        migrations.RunSQL([CREATE_DELETE_TRIGGER], ["DROP TRIGGER search_fts_delete"]),
    ]
