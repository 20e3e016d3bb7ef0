from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from flask import current_app
from sqlalchemy import event, func, select, text

from alaorden.database import Base, db


def fetch_all(model, *conditions):
    return db.session.scalars(select(model).where(*conditions).order_by(model.id)).all()


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def delete_all_rows():
    table_names = [table.name for table in reversed(Base.metadata.sorted_tables)]
    db.session.rollback()
    db.session.execute(
        text(";".join(f"DELETE FROM {name}" for name in [*table_names, "procrastinate_jobs"]))
    )
    db.session.commit()


@contextmanager
def record_queries():
    """Yield the list of the SQL statements that run inside the context."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def run_concurrently(*functions):
    """Run each function in a thread and transaction of its own. Pass IDs to them, not rows."""
    db.session.commit()
    app, barrier = current_app._get_current_object(), Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            result = function()
            db.session.commit()
            return result

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
