from hypothesis import HealthCheck, settings

pytest_plugins = ["tests.fixtures.application", "tests.fixtures.network", "tests.fixtures.effects"]

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")
