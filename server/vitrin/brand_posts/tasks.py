from datetime import timedelta

from vitrin.brand_posts.summaries import summarize_finished_posts
from vitrin.core.jobs import register_task


@register_task("brand_posts.send_summaries", interval=timedelta(seconds=15))
def send_summaries() -> None:
    summarize_finished_posts()
