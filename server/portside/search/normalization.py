"""Reduces names and queries to the same words, whatever their case, accents or punctuation."""

import re
import unicodedata

from anyascii import anyascii

# Thai, Japanese and Chinese, which have no spaces between words and are not transliterated.
UNSPACED_CHARACTERS = "\u0e01-\u0e4e\u3005\u3041-\u30fa\u30fc\u3400-\u9fff"
UNSPACED_RUN = re.compile(f"[{UNSPACED_CHARACTERS}]+")
TRANSLITERATED_RUN = re.compile(f"[^\x00-\x7f{UNSPACED_CHARACTERS}]+")
WORD = re.compile(f"[a-z0-9]+|[{UNSPACED_CHARACTERS}]+")
FULLWIDTH_OFFSET = ord("！") - ord("!")


def transliterate_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    ascii_text = TRANSLITERATED_RUN.sub(lambda match: anyascii(match[0]), folded_text)
    return ascii_text.lower().replace("&", " and ")


def split_words(text: str) -> list[str]:
    """Return the words of text. Text of symbols alone, such as "!!!", is one word."""
    transliterated_text = transliterate_text(text)
    if words := WORD.findall(transliterated_text):
        return words
    # FTS5's ascii tokenizer discards ASCII punctuation but keeps its fullwidth forms.
    symbols = "".join(
        chr(ord(symbol) + FULLWIDTH_OFFSET)
        for symbol in transliterated_text
        if "!" <= symbol <= "~"
    )
    return [symbols] if symbols else []


def join_words(text: str) -> str:
    """Return text without separators: "AC/DC" gives "acdc"."""
    return "".join(split_words(text))


def split_tokens(text: str) -> list[str]:
    """Return the words of text, with unspaced scripts as overlapping character pairs.

    Prefix matching on the pairs finds any substring of such a word.
    """
    tokens: list[str] = []
    for word in split_words(text):
        if UNSPACED_RUN.fullmatch(word):
            tokens.extend(word[index : index + 2] for index in range(len(word)))
        else:
            tokens.append(word)
    return tokens


def collect_indexed_tokens(text: str) -> set[str]:
    """Return the tokens of text, and each punctuated word also joined: "don't" adds "dont"."""
    joined_words = {join_words(word) for word in text.split() if not word.isalnum()}
    return {*split_tokens(text), *joined_words} - {""}
