import typer

from stillnote.accounts.commands import commands as account_commands
from stillnote.operations.commands import commands as operation_commands

# Tracebacks with local variables would print keys and clinical text.
app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(operation_commands)
app.add_typer(account_commands)


@app.callback()
def describe_commands() -> None:
    """Operate a Stillnote deployment. Settings come from the environment."""
