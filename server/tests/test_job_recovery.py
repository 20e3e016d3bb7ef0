import asyncio
from types import SimpleNamespace

import procrastinate
import pytest

from alaorden.config import get_config
from alaorden.jobs.queue import job_queue
from alaorden.jobs.recovery import JobRecovery
from tests.support.factories import queue_message


@pytest.fixture
def get_status_after(conversation):
    """Fetch a job as a live worker, run `scenario(recovery, context)` and return its status."""
    queue_message(conversation)
    connector = procrastinate.PsycopgConnector(conninfo=get_config().database_url)

    async def run_scenario(scenario):
        with job_queue.replace_connector(connector):
            async with job_queue.open_async():
                manager = job_queue.job_manager
                job = await manager.fetch_job(None, await manager.register_worker())
                await scenario(JobRecovery(), SimpleNamespace(job=job))
                return (await manager.get_job_status_async(job.id)).value

    return lambda scenario: asyncio.run(run_scenario(scenario))


async def check_twice(recovery):
    await recovery.requeue_lost_jobs()
    await recovery.requeue_lost_jobs()


def test_job_whose_completion_was_not_written_is_requeued(get_status_after):
    async def finish_without_writing(recovery, context):
        await recovery.track_job(lambda: asyncio.sleep(0), context, None)
        await check_twice(recovery)

    assert get_status_after(finish_without_writing) == "todo"


def test_job_that_is_still_running_is_left_alone(get_status_after):
    async def check_while_running(recovery, context):
        await recovery.track_job(lambda: check_twice(recovery), context, None)

    assert get_status_after(check_while_running) == "doing"


def test_job_of_another_live_worker_is_left_alone(get_status_after):
    assert get_status_after(lambda recovery, context: check_twice(recovery)) == "doing"
