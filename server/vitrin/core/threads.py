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
    with thread_slots, ThreadPoolExecutor(1) as executor:
        result: Result = executor.submit(function, *args, **kwargs).result()
    return result
