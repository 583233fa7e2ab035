"""The reply to a message with no observation and no question."""

import re

NOTHING_FOUND_TEXT = (
    "I didn’t find anything to add to the record in that. You can say it another way or add an "
    "entry by hand."
)
_REPLY_TEXTS_BY_PATTERN = {
    r"(?:ok(?:ay)?\W+)?(?:thanks?(?: you)?(?: so much)?|cheers)": "You’re welcome.",
    r"hi|hello|hey|good (?:morning|afternoon|evening)": "Hello. How is the day going?",
    r"no|nope|not yet|not really|ok|okay": "Okay. I’m here when there’s more to tell.",
    r"yes|yeah|yep": "Go ahead and tell me more.",
}


def answer_small_talk(text: str) -> str:
    for pattern, reply_text in _REPLY_TEXTS_BY_PATTERN.items():
        if re.fullmatch(rf"(?:{pattern})\W*", text, re.IGNORECASE):
            return reply_text
    return NOTHING_FOUND_TEXT
