"""Finds the adapter of each channel kind."""

from functools import cache
from importlib import import_module
from pathlib import Path

from alaorden.channels.adapter import ChannelAdapter, ChannelRules
from alaorden.channels.types import ChannelKind
from alaorden.config import get_config


@cache
def load_adapter_classes() -> dict[ChannelKind, type[ChannelAdapter]]:
    """Return the adapter class in each `<kind>/adapter.py`. The phone channel has none."""
    modules = [
        import_module(f"alaorden.channels.{path.parent.name}.adapter")
        for path in Path(__file__).parent.glob("*/adapter.py")
    ]
    return {
        value.kind: value
        for module in modules
        for value in vars(module).values()
        if isinstance(value, type) and issubclass(value, ChannelAdapter) and "kind" in vars(value)
    }


def get_rules(kind: ChannelKind) -> ChannelRules:
    return load_adapter_classes()[kind].rules


def create_adapter(kind: ChannelKind) -> ChannelAdapter:
    return load_adapter_classes()[kind](get_config())
