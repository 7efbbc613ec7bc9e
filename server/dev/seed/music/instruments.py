"""Single notes and drum hits as mono sample arrays."""

from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float32]

SAMPLE_RATE = 24_000
RELEASE_SECONDS = 0.15


class Timbre(NamedTuple):
    """An additive voice. partials holds (frequency ratio, amplitude) pairs."""

    partials: tuple[tuple[float, float], ...]
    attack_seconds: float
    decay_per_second: float


ELECTRIC_PIANO = Timbre(((1, 1), (2, 0.35), (3, 0.08), (4, 0.12)), 0.006, 1.3)
GUITAR = Timbre(((1, 0.9), (2, 0.5), (3, 0.3), (4, 0.16), (5, 0.1)), 0.004, 2.4)
MARIMBA = Timbre(((1, 1.2), (4, 0.25)), 0.003, 4.5)
BELL = Timbre(((1, 1), (2, 0.3), (3.01, 0.2), (5.02, 0.08)), 0.003, 2)
FLUTE = Timbre(((1, 0.7), (2, 0.14), (3, 0.06)), 0.06, 0.3)
SYNTH = Timbre(((1, 0.8), (3, 0.26), (5, 0.14), (7, 0.07)), 0.01, 1.6)
PAD = Timbre(((1, 0.4), (1.004, 0.25), (2, 0.14), (2.994, 0.07)), 0.35, 0.1)
BASS = Timbre(((1, 1), (2, 0.45), (3, 0.16)), 0.008, 1.2)


def create_time_axis(duration_seconds: float) -> Samples:
    return (np.arange(int(duration_seconds * SAMPLE_RATE)) / SAMPLE_RATE).astype(np.float32)


@lru_cache(maxsize=256)
def synthesize_note(timbre: Timbre, midi_pitch: int, duration_seconds: float) -> Samples:
    time = create_time_axis(duration_seconds + RELEASE_SECONDS)
    frequency = 440 * 2 ** ((midi_pitch - 69) / 12)
    samples = np.zeros_like(time)
    for ratio, amplitude in timbre.partials:
        if frequency * ratio < SAMPLE_RATE / 2:
            # Higher partials decay faster, as they do on a string.
            decay = np.exp(-timbre.decay_per_second * ratio**0.6 * time)
            samples += amplitude * decay * np.sin(2 * np.pi * frequency * ratio * time)
    attack = time / timbre.attack_seconds
    release = (time[-1] - time) / RELEASE_SECONDS
    samples *= np.minimum(np.minimum(attack, release), 1)
    return samples


@cache
def synthesize_kick() -> Samples:
    time = create_time_axis(0.35)
    phase = 2 * np.pi * (50 * time + 2.2 * (1 - np.exp(-35 * time)))
    return np.asarray(np.sin(phase) * np.exp(-15 * time), dtype=np.float32)


@cache
def synthesize_snare() -> Samples:
    time = create_time_axis(0.25)
    noise = np.convolve(np.random.default_rng(0).normal(size=time.size), np.ones(4) / 4, "same")
    body = 0.6 * np.sin(2 * np.pi * 185 * time)
    return np.asarray((noise + body) * np.exp(-24 * time), dtype=np.float32)


@cache
def synthesize_hi_hat() -> Samples:
    time = create_time_axis(0.08)
    noise = np.diff(np.random.default_rng(1).normal(size=time.size + 1))
    return np.asarray(0.4 * noise * np.exp(-70 * time), dtype=np.float32)
