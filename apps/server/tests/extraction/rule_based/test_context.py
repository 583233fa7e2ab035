import pytest

from tests.factories.extraction import extract_codes, extract_severities, extract_values


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("no fever", {"fever": "none"}),
        ("afebrile", {"fever": "none"}),
        ("ankles aren't swollen", {"leg_swelling": "none"}),
        ("her headache is gone", {"headache": "none"}),
        ("I don't think she has a fever", {"fever": "none"}),
        ("no c/o pain or SOB", {"pain": "none", "shortness_of_breath": "none"}),
        ("no pain, nausea or cough", {"pain": "none", "nausea": "none", "cough": "none"}),
        ("denies pain, nausea", {"pain": "none", "nausea": "none"}),
        ("No cough, wheeze", {"cough": "none", "wheezing": "none"}),
        ("no SOB, cough, fever", {"shortness_of_breath": "none", "cough": "none", "fever": "none"}),
        ("no chest pain, dizziness", {"chest_pain": "none", "dizziness": "none"}),
        ("no fever, chest pain", {"fever": "none", "chest_pain": "mild"}),
        ("no fever, cough is worse", {"fever": "none", "cough": "moderate"}),
        ("no fever, coughing", {"fever": "none", "cough": "mild"}),
        ("no appetite, nausea", {"poor_appetite": "mild", "nausea": "mild"}),
        ("no pain, tired", {"pain": "none", "fatigue": "mild"}),
        ("no fever very tired", {"fever": "none", "fatigue": "moderate"}),
        ("no fever but dizzy", {"fever": "none", "dizziness": "mild"}),
        ("can't stop coughing", {"cough": "mild"}),
        ("the rash is almost gone", {"rash": "mild"}),
        ("no appetite and dizzy", {"poor_appetite": "mild", "dizziness": "mild"}),
        ("denies pain and nausea", {"pain": "none", "nausea": "none"}),
        ("denies pain, confused at times", {"pain": "none", "confusion": "mild"}),
        ("abdomen non-tender", {"abdominal_pain": "none"}),
        ("non-productive cough", {"cough": "mild"}),
        ("emesis x0", {"vomiting": "none"}),
        ("not dizzy, tired, or pale", {"dizziness": "none", "fatigue": "none", "pallor": "none"}),
        ("no fever, cough or rash was seen", {"fever": "none", "cough": "none", "rash": "none"}),
        ("no fever, vomited once or twice", {"fever": "none", "vomiting": "mild"}),
        ("no fever, nausea or vaginal discharge", {"fever": "none", "nausea": "none"}),
        ("fever never came back", {"fever": "none"}),
        ("+cough -fever", {"cough": "mild", "fever": "none"}),
        ("-cough\n-fever", {"cough": "mild", "fever": "mild"}),
        ("fever? nope.", {"fever": "none"}),
        ("no more nausea thank God", {"nausea": "none"}),
        ("headache and nausea have resolved", {"headache": "none", "nausea": "none"}),
        ("cough and the fever is gone", {"cough": "mild", "fever": "none"}),
        ("nothing makes the pain better", {"pain": "mild"}),
        ("he can't hardly catch his breath", {"shortness_of_breath": "mild"}),
    ],
)
async def test_negation_covers_only_what_is_denied(text, expected):
    assert await extract_severities(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "no falls",
        "didn't hit her head",
        "didn't go for a walk",
        "didn't bite her lip or have a seizure",
    ],
)
async def test_denied_event_gives_no_row(text):
    assert await extract_codes(text) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I have a headache", []),
        ("my blood pressure was 150/95", []),
        ("my sister can't come because she's throwing up", []),
        ("dad's roommate fell", []),
        ("Mom fell", ["fall"]),
        ("my husband is dizzy", ["dizziness"]),
        ("my husband is dizzy but Mom has a cough", ["cough"]),
        ("I'm exhausted, she was up all night", ["insomnia"]),
        ("I'm worried about her cough", ["cough"]),
        ("I noticed a rash", ["rash"]),
        ("the nurse said she is wheezing", ["wheezing"]),
        ("she says her neighbor has been dizzy", []),
        ("I forgot her glasses", []),
        ("I yelled at him", []),
        ("the table is wobbly", []),
        ("the coffee made her nauseous", ["nausea"]),
        ("she held the baby, who has a runny nose", []),
    ],
)
async def test_only_the_person_gets_rows(text, expected):
    assert await extract_codes(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "When did she last fall?",
        "has she had her evening meds",
        "can metformin cause diarrhea?",
        "call if temp goes over 100.4",
        "watch for fever, chills, or confusion",
        "will give her the Lasix",
        "give her Tylenol at 6",
        "physio tomorrow",
        "Didn't he take his metformin?",
        "she hasn't had lunch yet",
        "the doctor might raise the dose",
        "she starts the new pill Wednesday",
        "she usually sleeps 8 hours",
        "3 years ago she broke her hip",
        "she fell three weeks ago",
        "I thought she had fallen but it was the door",
        "call if her weight goes over 160 or she gets short of breath",
        "they want her BP under 140/90",
        "the new pill is for nausea",
        "I left her two bottles of water",
        "she fell on December 2nd",
    ],
)
async def test_question_plan_or_old_history_gives_no_row(text):
    assert await extract_codes(text) == []


@pytest.mark.parametrize(
    "text", ["she fell, should I call?", "she was going to sit down and fell", "she fell?!"]
)
async def test_report_beside_a_question_or_plan_is_kept(text):
    assert await extract_codes(text) == ["fall"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("weight 211 no wait 209.8", ["weight 209.8 lb"]),
        ("sugar 115, not 150", ["blood_glucose 115 mg/dL"]),
        ("ate all her lunch, actually half", ["lunch 50 %"]),
        ("ate half her lunch, I mean dinner", ["dinner 50 %"]),
        ("took his pills, sorry, he missed his pills", ["medication_missed"]),
    ],
)
async def test_correction_replaces_what_it_corrects(text, expected):
    assert await extract_values(text) == expected


async def test_readings_at_two_times_are_not_a_correction():
    values = await extract_values("pulse 70 this morning, actually 90 after lunch")

    assert values == ["heart_rate 70 bpm", "heart_rate 90 bpm"]


async def test_past_history_ends_at_the_main_verb():
    assert await extract_codes("she has a history of falls and now has a cough") == ["cough"]


@pytest.mark.parametrize("text", ["she didn't recognize me", "he does not recognise us today"])
async def test_denial_inside_a_symptom_also_denies_its_reassuring_opposite(text):
    assert await extract_codes(text) == ["confusion"]
