"""Keeps the SMTP hosts that users enter out of the server's own network."""

import socket
from collections.abc import Collection
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

_NAT64_NETWORK = ip_network("64:ff9b::/96")
_GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")


class ForbiddenHostError(Exception):
    """The host resolves to an address that is not on the public internet."""


def resolve_public_addresses(host: str, port: int, allowed_hosts: Collection[str]) -> list[str]:
    """Return the IP addresses of `host`, all public unless `host` is in `allowed_hosts`.

    The caller must connect to these addresses: a second lookup could return different ones.
    """
    addresses = resolve_addresses(host, port)
    if host not in allowed_hosts and not all(_is_public(ip_address(item)) for item in addresses):
        raise ForbiddenHostError(f"SMTP host {host} resolves to a non-public address")
    return addresses


def resolve_addresses(host: str, port: int) -> list[str]:
    results = socket.getaddrinfo(host, port, type=socket.SOCK_STREAM)
    return list(dict.fromkeys(str(socket_address[0]) for *_, socket_address in results))


def _is_public(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv4Address):
        return address.is_global and not address.is_multicast
    if address in _NAT64_NETWORK:
        return _is_public(IPv4Address(address.packed[-4:]))
    if address.sixtofour:
        return _is_public(address.sixtofour)
    return address in _GLOBAL_UNICAST_NETWORK and address.is_global
