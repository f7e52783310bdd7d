import pytest
from pydantic import HttpUrl

from stillnote.operations.errors import OperationError
from stillnote.operations.model_address import is_private_host, verify_model_url


@pytest.mark.parametrize(
    "host",
    ["localhost", "127.0.0.1", "10.1.2.3", "172.31.0.9", "[::1]", "[fd00::5]", "llm", "a.internal"],
)
def test_host_is_private(host):
    assert is_private_host(host)


@pytest.mark.parametrize(
    "host", ["example.com", "203.0.113.7", "172.32.0.1", "[2001:db8::1]", "localhost.example.com"]
)
def test_host_is_not_private(host):
    assert not is_private_host(host)


@pytest.mark.parametrize(
    "url",
    [
        "http://example.com/v1",
        pytest.param("http://localhost@example.com/v1", id="private name as the user"),
        pytest.param("http://3405803783/v1", id="203.0.113.7 as an integer"),
    ],
)
def test_plain_http_to_a_public_host_is_refused(url):
    with pytest.raises(OperationError, match="plain HTTP"):
        verify_model_url(HttpUrl(url))


@pytest.mark.parametrize("url", ["https://example.com/v1", "http://10.0.0.5:8080/v1"])
def test_https_or_private_url_is_accepted(url):
    assert verify_model_url(HttpUrl(url)) is None
