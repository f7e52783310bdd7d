"""The English word lists behind the draft checks."""

import re

FUNCTION_WORDS = """
a about after again all also am an and any are as at be because been before being both but by can
could did do does doing for from had has have having he her hers herself him himself his how i if
in into is it its just me more most much my myself no nor not now of off on or our out over she
should so some such than that the their them themselves then there these they this those through
to too under until up us very was we were what when where which while who why will with would you
your yourself
"""

# Words that occur in almost any summary sentence or session, and so show no link between the two.
REPORTING_WORDS = """
client counsellor describe discuss explore feel felt mention note report said say session speak
spoke state talk tell told week
"""

# Past tenses that a suffix stemmer cannot relate to their verbs.
IRREGULAR_VERBS = {
    "ate": "eat",
    "began": "begin",
    "bought": "buy",
    "broke": "break",
    "came": "come",
    "drank": "drink",
    "drove": "drive",
    "fought": "fight",
    "found": "find",
    "kept": "keep",
    "left": "leave",
    "lost": "lose",
    "met": "meet",
    "ran": "run",
    "saw": "see",
    "slept": "sleep",
    "thought": "think",
    "took": "take",
    "went": "go",
    "woke": "wake",
    "wrote": "write",
}

UNIT_WORDS = """
zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
sixteen seventeen eighteen nineteen
"""
TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety"
NUMBER_WORDS = {
    **{word: value for value, word in enumerate(UNIT_WORDS.split())},
    **{word: value * 10 for value, word in enumerate(TENS_WORDS.split(), start=2)},
    "twice": 2,
}
MULTIPLIER_WORDS = {"hundred": 100, "thousand": 1_000}

# Words that support a number in a summary without being a claim when the summary uses them.
IMPLIED_NUMBERS = {
    "both": 2,
    "couple": 2,
    "dozen": 12,
    "fortnight": 2,
    "second": 2,
    "third": 3,
    "fourth": 4,
    "fifth": 5,
}

# One pattern for each topic, holding both the clinical and the everyday wording.
RISK_TOPIC_PATTERNS = {
    "suicide": re.compile(
        r"suicid|overdos|\bkill\w* \w+sel(f|ves)|\b(end|ending|ended|take|taking|took) \w+ "
        r"(own )?(life|lives)\b|\bend(ing)? it all|\b(want\w*|wish\w*) to (die|be dead)"
        r"|better off (dead|without)|\bwish\w* \w+ (was|were) dead"
    ),
    "self-harm": re.compile(
        r"self[- ]?(harm|injur)|harm to self|\b(harm|hurt|cut|burn|injur)\w* \w+sel(f|ves)"
    ),
    "abuse": re.compile(
        r"\babus|assault|violen|\brap(e|ed|ing)\b|molest"
        r"|\b(hit|hits|hitting|beat|beats|bashed|punched|slapped|choked) (me|her|him|them|us)\b"
    ),
}
