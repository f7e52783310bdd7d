"""Decides from the address alone, with no DNS lookup, whether transcripts may be sent to it."""

from ipaddress import ip_address, ip_network

from pydantic import HttpUrl

from stillnote.operations.errors import OperationError

PRIVATE_NETWORKS = [
    ip_network(network)
    for network in (
        "127.0.0.0/8",
        "10.0.0.0/8",
        "172.16.0.0/12",
        "192.168.0.0/16",
        "::1/128",
        "fc00::/7",
    )
]
# Suffixes that are reserved for private use and never delegated in the public DNS.
PRIVATE_SUFFIXES = (".localhost", ".local", ".internal", ".home.arpa")


def verify_model_url(url: HttpUrl) -> None:
    if url.scheme != "https" and not is_private_host(url.host or ""):
        raise OperationError(
            f"MODEL_BASE_URL sends transcripts to {url.host} over plain HTTP. "
            "Use https, or an address on the private network."
        )


def is_private_host(host: str) -> bool:
    try:
        address = ip_address(host.strip("[]"))
    except ValueError:
        # A name without a dot is a container or a machine on the local network.
        return "." not in host or host.endswith(PRIVATE_SUFFIXES)
    return any(address in network for network in PRIVATE_NETWORKS)
