import importlib
import pkgutil
from types import ModuleType

import vitrin


def import_feature_modules(suffix: str) -> list[ModuleType]:
    """Import each `vitrin.<feature>.*<suffix>` module, such as `vitrin.ads.lead_routes`."""
    return [
        importlib.import_module(module.name)
        for module in pkgutil.walk_packages(vitrin.__path__, "vitrin.")
        if module.name.endswith(suffix)
    ]
