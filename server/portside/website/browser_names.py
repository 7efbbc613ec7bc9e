"""Names a browser in the list of signed-in devices."""

# The order matters: Edge's user agent also names Chrome, and Chrome's also names Safari.
BROWSER_NAMES = {
    "Edg": "Edge",
    "OPR/": "Opera",
    "Firefox/": "Firefox",
    "FxiOS/": "Firefox",
    "Chrome/": "Chrome",
    "CriOS/": "Chrome",
    "Safari/": "Safari",
}
SYSTEM_NAMES = {
    "iPhone": "iPhone",
    "iPad": "iPad",
    "Android": "Android",
    "Windows": "Windows",
    "Macintosh": "Mac",
    "CrOS": "ChromeOS",
    "Linux": "Linux",
}


def get_browser_name(*, user_agent: str) -> str:
    browser_name, system_name = (
        next((name for marker, name in names.items() if marker in user_agent), None)
        for names in (BROWSER_NAMES, SYSTEM_NAMES)
    )
    return " on ".join(filter(None, [browser_name or "Browser", system_name]))
