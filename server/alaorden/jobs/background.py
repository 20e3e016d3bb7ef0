"""Registers the periodic ticks and the long-running services that each worker starts."""

from collections.abc import Callable
from threading import Event

from flask import Flask

Tick = Callable[[], None]
Service = Callable[[Flask, Event], None]

tick_intervals: dict[Tick, float] = {}
services: list[Service] = []


def define_tick(*, seconds: float) -> Callable[[Tick], Tick]:
    """Run a function periodically, in a transaction of its own.

    Every worker runs every tick, so a tick claims its rows with `FOR UPDATE SKIP LOCKED`.
    """

    def register_tick(tick: Tick) -> Tick:
        tick_intervals[tick] = seconds
        return tick

    return register_tick


def define_service(service: Service) -> Service:
    """Run `service(app, stop_event)` in a thread. It is restarted if it raises."""
    services.append(service)
    return service
