"""The default engine. It needs no model, and reads and writes nothing outside its arguments."""
