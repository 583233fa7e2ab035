"""The paragraph that leads the reply to an emergency."""

from kithnote.extraction.emergency import EmergencyKind

CALL_ADVICE = "Call your local emergency services now."

_NEXT_STEPS_BY_KIND = {
    EmergencyKind.STROKE: (
        "Call even if the signs have passed. Note the time they started, and give nothing to eat "
        "or drink."
    ),
    EmergencyKind.HEART_ATTACK: "Help them sit down and rest. Don’t wait to see if it passes.",
    EmergencyKind.BREATHING: (
        "Stay with them and put the phone on speaker. The call handler will tell you what to do."
    ),
    EmergencyKind.CONSCIOUSNESS: (
        "Stay with them, check that they are breathing, and give nothing to eat or drink."
    ),
    EmergencyKind.SEIZURE: (
        "Note the time and move hard things away. Don’t hold them down or put anything in their "
        "mouth."
    ),
    EmergencyKind.HEAD_STRIKE: (
        "A knock to the head can be serious even if they seem well. Mention any blood thinners."
    ),
    EmergencyKind.BLEEDING: (
        "If there is a wound, press on it firmly with a clean cloth. Mention any blood thinners."
    ),
    EmergencyKind.ANAPHYLAXIS: "If they have an emergency allergy pen, use it as prescribed.",
    EmergencyKind.OVERDOSE: (
        "Keep the packaging, and note what was taken and when. Don’t make them vomit. If it was "
        "insulin or another diabetes medicine, check their blood sugar."
    ),
    EmergencyKind.SUICIDE: (
        "You can also reach a crisis line: in the US, call or text 988. Whether this is about you "
        "or the person you care for, nobody should be alone with it. I’m glad you said something."
    ),
    EmergencyKind.SEVERE_HYPOGLYCEMIA: (
        "Stay with them. Give nothing by mouth if they are drowsy or can’t swallow. Only if they "
        "are fully awake, give something sugary, such as juice."
    ),
    EmergencyKind.MISSING_PERSON: (
        "Don’t keep searching alone. Have a recent photo ready, and say what they were wearing."
    ),
    EmergencyKind.OTHER: "Stay with them until help arrives.",
}


def get_emergency_advice(kind: EmergencyKind) -> str:
    return f"{CALL_ADVICE} {_NEXT_STEPS_BY_KIND[kind]}"
