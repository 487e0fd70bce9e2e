from config.celery import app


def test_beat_schedules_the_periodic_tasks_that_apps_declare() -> None:
    app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in app.conf.beat_schedule.values()}

    assert "alpelo.core.tasks.purge_rate_limit_counters" in scheduled_names
    assert scheduled_names <= set(app.tasks)
