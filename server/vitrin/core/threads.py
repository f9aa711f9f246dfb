from collections.abc import Callable
from threading import BoundedSemaphore
from typing import ParamSpec, TypeVar

from gevent.threadpool import ThreadPoolExecutor  # type: ignore[import-untyped]

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# Bounds the memory that decoded images and workbooks take in one process.
thread_slots = BoundedSemaphore(2)


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run CPU-bound work in a native thread, where it does not block gevent's event loop.

    `function` has no app context and must not use the database.
    """

    def call_function() -> Result | Exception:
        try:
            return function(*args, **kwargs)
        except Exception as error:
            # gevent would print a traceback for each one, also for a refused upload.
            return error

    with thread_slots, ThreadPoolExecutor(1) as executor:
        outcome: Result | Exception = executor.submit(call_function).result()
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
