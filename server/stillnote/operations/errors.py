class OperationError(Exception):
    """A problem for the operator to fix. The message is one line that names it and the fix."""
