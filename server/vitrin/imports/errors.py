from vitrin.core.schemas import Params


class InvalidCellError(Exception):
    def __init__(self, code: str, params: Params | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.params = params or {}
