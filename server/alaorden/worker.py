"""The worker process: runs queued jobs, periodic ticks and long-running services."""

import asyncio
import gc
import logging
import signal
from concurrent.futures import ThreadPoolExecutor
from threading import Event, Thread

import procrastinate
from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from alaorden.app import create_base_app
from alaorden.config import Config
from alaorden.jobs.background import Service, services, tick_intervals
from alaorden.jobs.queue import MAX_THREADS_PER_WORKSPACE, QueueName, job_queue, run_in_transaction
from alaorden.jobs.recovery import STALLED_AFTER_SECONDS, JobRecovery

logger = logging.getLogger(__name__)

HEARTBEAT_SECONDS = 3
POLL_SECONDS = 0.5
RESTART_DELAY_SECONDS = 2
SHUTDOWN_TIMEOUT_SECONDS = 30
TICK_AND_SERVICE_CONNECTION_COUNT = 3


def get_thread_counts(config: Config) -> dict[QueueName, int]:
    slow_thread_count = max(config.worker_concurrency // 2, MAX_THREADS_PER_WORKSPACE + 1)
    return {
        QueueName.INTERACTIVE: config.worker_concurrency,
        QueueName.CAMPAIGN: config.worker_concurrency,
        QueueName.BULK: slow_thread_count,
        QueueName.EMAIL: slow_thread_count,
        QueueName.MEDIA: slow_thread_count,
        QueueName.ASSISTANT: slow_thread_count,
    }


def create_worker_app(config: Config) -> Flask:
    """Allow a database connection per thread, so that no queue can exhaust the pool."""
    pool_size = sum(get_thread_counts(config).values()) + TICK_AND_SERVICE_CONNECTION_COUNT
    return create_base_app(config.model_copy(update={"database_pool_size": pool_size}))


def supervise_service(service: Service, app: Flask, stop_event: Event) -> None:
    while not stop_event.is_set():
        try:
            service(app, stop_event)
            return
        except Exception:
            logger.exception("Service %s failed and will restart", service.__name__)
            stop_event.wait(RESTART_DELAY_SECONDS)


async def consume_queue(
    app: Flask, queue: QueueName, concurrency: int, recovery: JobRecovery
) -> None:
    """Run the jobs of `queue`, starting again when a lost connection stops Procrastinate."""
    while True:
        try:
            await job_queue.run_worker_async(
                queues=[queue.value],
                name=queue.value,
                concurrency=concurrency,
                additional_context={"app": app},
                worker_middleware=[recovery.track_job],
                delete_jobs="successful",
                fetch_job_polling_interval=POLL_SECONDS,
                update_heartbeat_interval=HEARTBEAT_SECONDS,
                stalled_worker_timeout=STALLED_AFTER_SECONDS,
                shutdown_graceful_timeout=SHUTDOWN_TIMEOUT_SECONDS,
                install_signal_handlers=False,
            )
        except Exception:
            logger.exception("Queue %s stopped and will restart", queue)
        await asyncio.sleep(RESTART_DELAY_SECONDS)


async def recover_jobs(recovery: JobRecovery) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_SECONDS)
        try:
            await recovery.requeue_lost_jobs()
        except procrastinate.exceptions.ConnectorException:
            logger.exception("Recovery of stalled jobs failed and will be repeated")


async def consume_queues(app: Flask, config: Config, stop_requested: asyncio.Event) -> None:
    thread_counts = get_thread_counts(config)
    # Jobs run on the default executor, whose own size would make the queues wait for each other.
    executor = ThreadPoolExecutor(sum(thread_counts.values()) + 1)
    asyncio.get_running_loop().set_default_executor(executor)

    connector = procrastinate.PsycopgConnector(conninfo=config.database_url, min_size=1, max_size=4)
    with job_queue.replace_connector(connector):
        async with job_queue.open_async():
            recovery = JobRecovery()
            tasks = [
                asyncio.create_task(consume_queue(app, queue, thread_count, recovery))
                for queue, thread_count in thread_counts.items()
            ]
            tasks.append(asyncio.create_task(recover_jobs(recovery)))
            await stop_requested.wait()
            for task in tasks:
                task.cancel()
            # A consumer that is still starting can miss its cancellation; `asyncio.run` repeats it.
            await asyncio.wait(tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS + 1)


async def consume_until_signal(app: Flask, config: Config) -> None:
    stop_requested = asyncio.Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(stop_signal, stop_requested.set)
    await consume_queues(app, config, stop_requested)


def run_worker(app: Flask, config: Config) -> None:
    """Run until SIGINT or SIGTERM, then let the running jobs finish."""
    gc.freeze()  # Full collections then skip the loaded modules, and no longer pause every job.
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for tick, seconds in tick_intervals.items():
        scheduler.add_job(
            run_in_transaction, "interval", args=[app, tick], name=tick.__name__, seconds=seconds
        )
    scheduler.start()

    stop_event = Event()
    for service in services:
        Thread(target=supervise_service, args=(service, app, stop_event), daemon=True).start()

    try:
        asyncio.run(consume_until_signal(app, config))
    finally:
        stop_event.set()
        scheduler.shutdown()
