def get_error(response):
    """Return the status and the `code` of an error response."""
    return response.status_code, response.json().get("code")
