import pytest

from alaorden.channels.email import host_guard
from alaorden.channels.email.host_guard import ForbiddenHostError, resolve_public_addresses

PUBLIC_ADDRESS = "93.184.215.14"


@pytest.fixture
def stub_resolver(monkeypatch):
    def set_addresses(*addresses):
        monkeypatch.setattr(host_guard, "resolve_addresses", lambda host, port: list(addresses))

    return set_addresses


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.0.0.5",
        "172.16.0.5",
        "192.168.1.5",
        "169.254.1.5",
        "100.64.0.5",
        "224.0.0.5",
        "::1",
        "fd00::5",
        "fe80::5",
        "::ffff:10.0.0.5",
        "64:ff9b::10.0.0.5",
        "2002:a00:5::",
    ],
)
def test_host_with_any_non_public_address_is_refused(stub_resolver, address):
    stub_resolver(PUBLIC_ADDRESS, address)

    with pytest.raises(ForbiddenHostError):
        resolve_public_addresses("smtp.example.com", 587, allowed_hosts=[])


def test_public_host_yields_its_addresses(stub_resolver):
    stub_resolver(PUBLIC_ADDRESS)

    assert resolve_public_addresses("smtp.example.com", 587, allowed_hosts=[]) == [PUBLIC_ADDRESS]


def test_allowed_host_may_be_private(stub_resolver):
    stub_resolver("10.0.0.5")

    assert resolve_public_addresses("relay", 587, allowed_hosts=["relay"]) == ["10.0.0.5"]
