"""Normalizes display names, and filters out abuse, links and impersonation of staff."""

import re
import unicodedata

from formcue.shared.errors import ApiError, ErrorCode

MAX_DISPLAY_NAME_LENGTH = 40

# Direction controls, zero-width spaces and blank fillers. Joiners stay: Hindi, Persian and emoji need them.
INVISIBLE_CHARACTERS = re.compile(
    r"[\u00ad\u061c\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff\uffa0]"
)
LATIN_AND_ARABIC_DIACRITICS = re.compile(r"[\u0300-\u036f\u0640\u064b-\u065f\u200c\u200d]")
LINK = re.compile(r"://|\bwww\.|\w\.(com|net|org|io|xyz|ru)\b")
LOOKALIKE_LETTERS = str.maketrans("013457@$", "oieastas")

# Blocked anywhere in a word.
BLOCKED_FRAGMENTS = re.compile(
    "formcue|fuck|nigger|faggot|asshole|bitch|cocksucker|blowjob"
    "|gilipollas|hijodeputa|maricon|arschloch|hurensohn|wichser|siegheil|heilhitler"
    "|madarchod|behenchod|bhenchod|मादरचोद|बहनचोद|भोसड|चूतिया"
    "|死ね|殺すぞ|ちんこ|まんこ|セックス|شرموط|منيوك"
)
# Blocked as whole words only, because real names contain them: Scunthorpe, Yamashita, Nazir.
BLOCKED_WORDS = re.compile(
    "admin|administrator|moderator|cunt|shit|slut|whore|nigga|retard|rapist|porn|pussy|penis|nazi|hitler"
    "|puta|puto|mierda|pendejo|cabron|fotze|scheisse|schlampe|chutiya|रंडी|गांडू|كس|قحبة|زب"
)


def normalize_display_name(raw_name: str) -> str:
    name = " ".join(INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", raw_name)).split())
    if not 1 <= len(name) <= MAX_DISPLAY_NAME_LENGTH:
        raise ValueError(f"displayName must have 1 to {MAX_DISPLAY_NAME_LENGTH} characters, got {len(name)}")
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("displayName must not contain control characters")
    return name


def split_words(text: str) -> list[str]:
    """Splits text at every character that is neither a letter nor a combining mark."""
    return "".join(
        character if unicodedata.category(character)[0] in "LM" else " " for character in text
    ).split()


def is_display_name_allowed(name: str) -> bool:
    folded_name = LATIN_AND_ARABIC_DIACRITICS.sub("", unicodedata.normalize("NFKD", name).casefold())
    if LINK.search(folded_name) or not any(character.isalnum() for character in folded_name):
        return False
    decoded_words = split_words(folded_name.translate(LOOKALIKE_LETTERS))
    spelled_out_word = "".join(word for word in decoded_words if len(word) == 1)
    words = [*split_words(folded_name), *decoded_words, spelled_out_word]
    return not any(BLOCKED_FRAGMENTS.search(word) or BLOCKED_WORDS.fullmatch(word) for word in words)


def check_display_name(name: str) -> None:
    if not is_display_name_allowed(name):
        message = "displayName must have a letter or digit, and no link or blocked word"
        raise ApiError(422, ErrorCode.DISPLAY_NAME_NOT_ALLOWED, message)
