import gc

# The default of 700 starts several collections in one request, and a full one every few dozen.
YOUNG_GENERATION_THRESHOLD = 50_000


def tune_garbage_collection() -> None:
    """Call after start-up. Later collections then skip the modules and classes loaded so far."""
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
