"""Spanish inflection: plurals, diminutives, conjugations, stems and pronunciation."""

import re
import threading
from collections.abc import Container, Iterator
from functools import lru_cache

import Stemmer

_AR_ENDINGS = (
    "ar o as a amos an e es en emos aste aron aba abas aban abamos are aras ara aremos aran "
    "aria arias arian ariamos ando ado ada ados adas"
)
_ER_ENDINGS = (
    "er o es e emos en a as an amos i iste io imos ieron ia ias ian iamos ere eras era eremos "
    "eran eria erias erian eriamos iera ieran iendo ido ida idos idas"
)
_IR_ENDINGS = (
    "ir o es is e imos en a as an amos i iste io ieron ia ias ian iamos ire iras ira iremos "
    "iran iria irias irian iriamos iera ieran iendo ido ida idos idas"
)
_CONJUGATIONS = {"ar": _AR_ENDINGS.split(), "er": _ER_ENDINGS.split(), "ir": _IR_ENDINGS.split()}
_ENCLITICS = re.compile(r"(?<=..[aeonr])(?:(?:me|te|se|nos)(?:l[aoe]s?)?|l[aoe]s?)$")
# Spelling and stem changes of conjugated roots, as (conjugated, infinitive) patterns.
_ROOT_CHANGES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"qu$", "c"),
        (r"gu$", "g"),
        (r"zc$", "c"),
        (r"c$", "z"),
        (r"j$", "g"),
        (r"uy$", "u"),
        (r"ie(?=[^aeiou]+$)", "e"),
        (r"ue(?=[^aeiou]+$)", "o"),
    ]
]
_RAISED_VOWEL = re.compile(r"i(?=(?:[^aeiou]+|gu)$)")
_DIMINUTIVE = re.compile(r"(.{2,}?)(ec|c)?(?:it|(?<=t)ic|(?<=tr)ic)([oa])$")
_SOUND_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"[cs]h|cc(?=in)", "X"),
        (r"ph", "f"),
        (r"h", ""),
        (r"c(?=[eiy])|z", "s"),
        (r"qu|ck|[cq]", "k"),
        (r"g(?=[ei])", "j"),
        (r"gu(?=[ei])", "g"),
        (r"x", "ks"),
        (r"v", "b"),
        (r"w|oo", "u"),
        (r"ll|y|ee", "i"),
        (r"ñ", "n"),
        (r"m(?=[bp])", "n"),
        (r"^s(?=[kptml])", "es"),
        (r"([^r])\1", r"\1"),
    ]
]
# How customers spell the English words of brands and products: "tour", "light", "hass".
_LOANWORD_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"ight$", "ai"),
        (r"^h", "j"),
        (r"ou", "u"),
        (r"ea", "i"),
        (r"th", "t"),
        (r"ll", "l"),
        (r"i([^aeiou])e$", r"ai\1"),
        (r"a([^aeiou])e$", r"ei\1"),
    ]
]
# Snowball keeps these suffixes, or recognises them only with an accent.
_SUFFIX_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(?<=...)(?:ic)?is[tm][ao]$", "o"),
        (r"(?<=...)cional$|cion$", "ción"),
        (r"(?<=...[dst])oria$", "or"),
        (r"(?<=...)(?:adero|aje)$", "ar"),
    ]
]

_stemmer = Stemmer.Stemmer("spanish")
_stemmer_lock = threading.Lock()  # PyStemmer objects are not thread-safe.


def get_singular(word: str) -> str:
    if len(word) <= 3 or not word.endswith("s") or word.endswith(("is", "ss", "us")):
        return word
    if re.search(r"[aeiou]ces$", word):
        return f"{word[:-3]}z"
    if re.search(r".[aeiou][lnrdj]es$|^meses$|..eses$", word):
        return word[:-2]
    return word[:-1]


def list_diminutive_bases(word: str) -> list[str]:
    """Return the words of which the singular `word` could be the diminutive."""
    match = _DIMINUTIVE.match(word)
    if not match:
        return []
    root, infix, gender = match[1], match[2] or "", match[3]
    full_root = re.sub(r"gu$", "g", re.sub(r"qu$", "c", root + infix))
    bases = [full_root + gender, f"{full_root}e", full_root, re.sub(r"c$", "z", full_root) + gender]
    bases.append(root + infix + gender)
    if infix:
        bases += [root, f"{root}e", re.sub(r"c$", "z", full_root)]
    return [base for base in bases if len(base) > 2]


def find_infinitives(word: str, infinitives: Container[str]) -> set[str]:
    """Return the members of `infinitives` of which `word` is a regular or stem-changing form."""
    for form in (word, _ENCLITICS.sub("", word)):
        if found := {verb for verb in _iterate_infinitives(form) if verb in infinitives}:
            return found
    return set()


def _iterate_infinitives(form: str) -> Iterator[str]:
    yield form
    for suffix, endings in _CONJUGATIONS.items():
        for ending in endings:
            if not form.endswith(ending) or len(form) - len(ending) < 2:
                continue
            roots = {form.removesuffix(ending)}
            for pattern, replacement in _ROOT_CHANGES:
                roots |= {pattern.sub(replacement, root) for root in roots}
            if suffix == "ir":
                roots |= {_RAISED_VOWEL.sub("e", root) for root in roots}
            yield from (root + suffix for root in roots)


@lru_cache(maxsize=50_000)
def get_stem(lemma: str) -> str:
    word = lemma
    for pattern, replacement in _SUFFIX_RULES:
        word = pattern.sub(replacement, word)
    with _stemmer_lock:
        stem: str = _stemmer.stemWord(word)
    return stem if len(stem) >= 3 else lemma


@lru_cache(maxsize=50_000)
def get_sound_key(word: str) -> str:
    """Return a key that is equal for words that sound the same in Colombian Spanish."""
    for pattern, replacement in _SOUND_RULES:
        word = pattern.sub(replacement, word)
    return word


def get_loanword_sound_key(word: str) -> str:
    """Return the sound key of `word` read as English."""
    for pattern, replacement in _LOANWORD_RULES:
        word = pattern.sub(replacement, word)
    return get_sound_key(word)
