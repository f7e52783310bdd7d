import typer

# Tracebacks with local variables would print keys and clinical text.
app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Operate a Stillnote deployment. Settings come from the environment."""
