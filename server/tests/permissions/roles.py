"""The users that every route is tried as. OWNER is the artist who owns the rows in the URLs."""

ANONYMOUS = "anonymous"
FREE = "free"
PAID = "paid"
CREW_MEMBER = "Crew member"
OTHER_ARTIST = "another artist"
MODERATOR = "moderator"
OWNER = "owner"

EVERYONE = {ANONYMOUS, FREE, PAID, CREW_MEMBER, OTHER_ARTIST, MODERATOR, OWNER}
SIGNED_IN = EVERYONE - {ANONYMOUS}
ARTISTS = {OTHER_ARTIST, OWNER}
CREW = {CREW_MEMBER, OWNER}
NOBODY = set()
