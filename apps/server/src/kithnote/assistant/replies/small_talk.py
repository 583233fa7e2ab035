"""The reply to a message with no observation and no question."""

import re

from kithnote.assistant.answers.service import ABOUT_ASSISTANT_TEXT
from kithnote.assistant.corrections import is_possible_correction

NOTHING_FOUND_TEXT = (
    "Thanks for telling me. I didn’t find an entry for the record in that. If there should be "
    "one, say it another way or add it by hand."
)
HOW_TO_CORRECT_TEXT = (
    "I can’t change an earlier entry from here. If it isn’t saved yet, tap Review and save on its "
    "card to fix or discard it. If it’s saved, open it in Records."
)

# The first match wins. Each pattern is searched for in the words of the message.
_REPLY_TEXTS_BY_PATTERN = {
    r"(?:scratch|ignore|forget|delete|remove|undo|cancel|change|fix) (?:that|it|(?:the|my) last)|"
    r"^undo$|that(?:'s| is| was) (?:wrong|not right|yesterday|last night|a mistake)|never ?mind": (
        HOW_TO_CORRECT_TEXT
    ),
    r"^(?:please )?(?:i need )?help(?: me)?(?: please)?$": (
        f"If this is an emergency, call your local emergency services now. {ABOUT_ASSISTANT_TEXT}"
    ),
    r"same as (?:yesterday|before|usual|always)|no changes?|(?:about|much) the same": (
        "Thanks for checking in. I don’t copy earlier entries, so tell me anything you’d like in "
        "today’s record."
    ),
    r"nothing (?:new|much|to (?:report|add))|^all (?:is )?(?:good|well|fine|quiet)$|"
    r"^(?:he|she|everything)(?:'s| is) (?:doing )?(?:fine|ok|okay|good|well)(?: today| now)?$": (
        "Good to hear. I’m here when there’s more to tell."
    ),
    r"^(?:i )?(?:don't know|dont know|dunno|have no idea)$|^(?:i'm )?not sure$|^no idea$": (
        "That’s okay. You can add it later if you find out."
    ),
    r"^(?:(?:ok|okay|thanks|thank you) )?(?:good ?night|night|bye|goodbye|see you\b.*)$": (
        "Take care. I’ll be here when you need me."
    ),
    r"^(?:(?:ok|okay|great) )?(?:thanks?(?: you)?(?: so much| very much| a lot)?|thx|cheers)$": (
        "You’re welcome."
    ),
    r"^(?:hi|hello|hey|(?:good )?(?:morning|afternoon|evening))(?: there)?$": (
        "Hello. How is the day going?"
    ),
    r"^(?:no|nope|not yet|not really|ok|okay|got it|will do|no \w+ didn'?t)$": (
        "Okay. I’m here when there’s more to tell."
    ),
    r"^(?:yes|yeah|yep)$": "Go ahead and tell me more.",
    r"useless|never helps?|fed up|not fair|(?:so|really) hard|i miss|i hate|"
    r"i(?:'m| am| feel) (?:so |really )?(?:sad|scared|worried|angry|frustrated|lonely|guilty)": (
        "That sounds hard, and I’m sorry. Nobody else in the circle can see this message."
    ),
}


def answer_small_talk(text: str) -> str:
    words = " ".join(re.findall(r"[\w']+", text.lower().replace("’", "'")))
    for pattern, reply_text in _REPLY_TEXTS_BY_PATTERN.items():
        if re.search(rf"\b(?:{pattern})\b", words):
            return reply_text
    return HOW_TO_CORRECT_TEXT if is_possible_correction(text) else NOTHING_FOUND_TEXT
