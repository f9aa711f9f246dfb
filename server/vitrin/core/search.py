from sqlalchemy import ColumnElement, SQLColumnExpression, func

# Users type "izmir" for "İzmir" and "corlu" for "Çorlu".
ACCENTED_LETTERS = "ÇĞIİÖŞÜÂÎÛçğıöşüâîû"
PLAIN_LETTERS = "cgiiosuaiucgiosuaiu"
PLAIN_LETTER_TABLE = str.maketrans(ACCENTED_LETTERS, PLAIN_LETTERS)


def fold_text(text: str) -> str:
    """Remove case, Turkish diacritics and surrounding whitespace."""
    return text.strip().translate(PLAIN_LETTER_TABLE).lower()


def build_folded_text(column: SQLColumnExpression[str | None]) -> ColumnElement[str]:
    """`fold_text` in SQL."""
    return func.lower(func.translate(column, ACCENTED_LETTERS, PLAIN_LETTERS))


def build_search_condition(
    column: SQLColumnExpression[str | None], term: str
) -> ColumnElement[bool]:
    return build_folded_search_condition(build_folded_text(column), term)


def build_folded_search_condition(
    folded_column: SQLColumnExpression[str], term: str
) -> ColumnElement[bool]:
    return folded_column.contains(fold_text(term), autoescape=True)
