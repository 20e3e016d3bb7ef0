from alaorden.cli import cli

cli(prog_name="alaorden")
