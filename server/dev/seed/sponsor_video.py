"""A synthetic animated advertisement for an invented coffee roaster."""

import math
import subprocess
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from dev.seed.covers.canvas import Canvas
from dev.seed.covers.landscapes import X_SAMPLES
from dev.seed.covers.palettes import PALETTES, mix_colors
from dev.seed.music.composition import synthesize_section
from dev.seed.music.genres import GENRES
from dev.seed.music.rendering import FFMPEG_COMMAND, PCM_INPUT_OPTIONS

SPONSOR_NAME = "Slack Tide Coffee"
VIDEO_DURATION_SECONDS = 8
FRAMES_PER_SECOND = 24
FRAME_WIDTH, FRAME_HEIGHT = 540, 960
SCENE_TOP = 110
PALETTE = PALETTES["apricot"]
# (text, font size, baseline, start time in seconds)
CAPTIONS = (
    (SPONSOR_NAME, 58, 740, 0),
    ("Roasted by the river.", 30, 800, 1.5),
    ("Open before the first ferry.", 30, 842, 3),
)


def ease_out(progress: float) -> float:
    return 1 - (1 - min(max(progress, 0), 1)) ** 3


def draw_scene(time: float) -> Image.Image:
    """Draw a cup that floats on the sea in front of the rising sun."""
    canvas = Canvas(pixel_size=FRAME_WIDTH, background=PALETTE.background)
    canvas.fill_circle((50, 72 - 26 * ease_out(time / 4)), 36, PALETTE.primary)
    rim_y = 58 + math.sin(time * 2)
    for index, x in enumerate((41, 50, 59)):
        for step in range(70):
            offset = 1.8 * math.sin(step / 11 - time * 3 + index)
            canvas.fill_circle((x + offset, rim_y - 6 - step * 0.3), 1.1, PALETTE.light)
    canvas.stroke_arc((72, rim_y + 9), 6, (0, 360), 3, PALETTE.light)
    canvas.fill_sector((50, rim_y), 24, (0, 180), PALETTE.light)
    for baseline, speed, tint in ((80, 1.4, 0.16), (88, -1, 0)):
        points = [(x, baseline + 1.8 * math.sin(x / 7 + time * speed)) for x in X_SAMPLES]
        canvas.fill_below(points, mix_colors(PALETTE.dark, PALETTE.light, tint))
    return canvas.to_image()


def draw_frame(time: float) -> Image.Image:
    frame = Image.new("RGB", (FRAME_WIDTH, FRAME_HEIGHT), PALETTE.dark)
    frame.paste(PALETTE.background, (0, 0, FRAME_WIDTH, SCENE_TOP))
    frame.paste(draw_scene(time), (0, SCENE_TOP))
    draw = ImageDraw.Draw(frame)
    for text, font_size, baseline, start_time in CAPTIONS:
        opacity = ease_out(time - start_time)
        draw.text(
            (FRAME_WIDTH / 2, baseline + 16 * (1 - opacity)),
            text,
            fill=mix_colors(PALETTE.dark, PALETTE.light, opacity),
            font=ImageFont.load_default(font_size),
            anchor="ms",
        )
    return frame


def render_sponsor_video(*, output_path: Path) -> None:
    """Write an H.264 and AAC video of VIDEO_DURATION_SECONDS to output_path."""
    audio_path = output_path.with_suffix(".pcm")
    synthesize_section(genre=GENRES["bossa"], seed=SPONSOR_NAME).tofile(audio_path)
    command = [
        *FFMPEG_COMMAND,
        *("-f", "rawvideo", "-pix_fmt", "rgb24", "-s", f"{FRAME_WIDTH}x{FRAME_HEIGHT}"),
        *("-r", str(FRAMES_PER_SECOND), "-i", "-"),
        *(*PCM_INPUT_OPTIONS, "-i", str(audio_path)),
        *("-af", f"afade=out:start_time={VIDEO_DURATION_SECONDS - 1}:duration=1"),
        *("-c:v", "libx264", "-preset", "veryfast", "-pix_fmt", "yuv420p"),
        *("-t", str(VIDEO_DURATION_SECONDS), "-movflags", "+faststart", str(output_path)),
    ]
    frame_indexes = range(VIDEO_DURATION_SECONDS * FRAMES_PER_SECOND)
    frames = bytearray()
    for index in frame_indexes:
        frames += draw_frame(index / FRAMES_PER_SECOND).tobytes()
    subprocess.run(command, input=frames, check=True)
    audio_path.unlink()
