from uuid import UUID


class IdConverter:
    """Matches any path segment, so that `ApiView` can name the parameter of a malformed id."""

    regex = "[^/]+"

    def to_python(self, value: str) -> UUID | str:
        try:
            return UUID(value)
        except ValueError:
            return value

    def to_url(self, value: UUID) -> str:
        return str(value)
