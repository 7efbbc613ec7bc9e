"""Demo data for development. Every name, text, picture and sound in it is synthetic."""
