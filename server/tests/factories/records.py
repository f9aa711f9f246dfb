from vitrin.core.database import db


def save_record(model, defaults, overrides):
    record = model(**defaults | overrides)
    db.session.add(record)
    db.session.commit()
    return record
