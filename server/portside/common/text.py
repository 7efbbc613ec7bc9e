"""Validation of the free text that users write."""

import unicodedata

from portside.common.errors import ServiceError

NUL = "\x00"
# Control, format and separator characters, which draw nothing.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zl", "Zp", "Zs"}
SURROGATE_CATEGORY = "Cs"


def clean_text(
    text: str, *, field_name: str, max_length: int, is_required: bool = True, label: str = ""
) -> str:
    """Return text trimmed and with LF line endings, or raise an error coded by field_name.

    label names the field in the user's message, and defaults to the words of field_name.
    """
    label = label or field_name.replace("_", " ")
    text = text.replace("\r\n", "\n").strip()
    if len(text) > max_length:
        raise ServiceError(
            code=f"{field_name}_too_long",
            message=f"Keep the {label} to {max_length:,} characters or fewer.",
        )
    categories = {unicodedata.category(character) for character in text}
    if NUL in text or SURROGATE_CATEGORY in categories:
        raise ServiceError(
            code=f"{field_name}_invalid",
            message=f"The {label} has a character that can't be saved.",
        )
    if is_required and categories <= INVISIBLE_CATEGORIES:
        raise ServiceError(code=f"{field_name}_required", message=f"The {label} can't be empty.")
    return text


def clean_line(text: str, *, field_name: str, max_length: int, label: str = "") -> str:
    """Like clean_text, for required text on one line."""
    return clean_text(
        " ".join(text.split()), field_name=field_name, max_length=max_length, label=label
    )
