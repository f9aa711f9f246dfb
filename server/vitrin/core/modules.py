import importlib
import pkgutil
from fnmatch import fnmatchcase
from types import ModuleType


def import_modules(package_name: str, pattern: str) -> list[ModuleType]:
    """Import the modules under the package whose dotted name matches `pattern`, sorted by name."""
    package = importlib.import_module(package_name)
    return [
        importlib.import_module(module.name)
        for module in pkgutil.walk_packages(package.__path__, f"{package_name}.")
        if fnmatchcase(module.name, pattern)
    ]
