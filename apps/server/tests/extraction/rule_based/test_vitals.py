import pytest

from tests.factories.extraction import METRIC_UNITS, extract_rows, extract_values


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("weight 71.4 kg", ["weight 71.4 kg"]),
        ("she's 157 lbs", ["weight 157 lb"]),
        ("150 on the scale", ["weight 150 lb"]),
        ("ten stone eleven", ["weight 151 lb"]),
        ("temp 37.2", ["temperature 37.2 °C"]),
        ("temperature ninety eight six", ["temperature 98.6 °F"]),
        ("T 100.8 P 104", ["temperature 100.8 °F", "heart_rate 104 bpm"]),
        ("SpO2 93% on 2L NC", ["oxygen_saturation 93 %"]),
        ("22 breaths a minute", ["respiratory_rate 22 breaths/min"]),
        ("checked her sugar at 7, it was 140", ["blood_glucose 140 mg/dL"]),
        ("T37.9 HR 102", ["temperature 37.9 °C", "heart_rate 102 bpm"]),
        ("pulse and oxygen were 88 and 95", ["heart_rate 88 bpm", "oxygen_saturation 95 %"]),
        ("her sugar was 1:45 this morning", ["blood_glucose 145 mg/dL"]),
        ("sugar 7:30 142", ["blood_glucose 142 mg/dL"]),
        ("weight 84.2 kg, 82.9 yesterday", ["weight 84.2 kg", "weight 82.9 kg"]),
        ("he weighs 90 kg (198 lb)", ["weight 90 kg"]),
        ("Weight 150. She's 88 and still drives", ["weight 150 lb"]),
        ("sats were 88, now she's 94", ["oxygen_saturation 88 %", "oxygen_saturation 94 %"]),
        ("pulse 72 feet swollen", ["heart_rate 72 bpm", "leg_swelling"]),
        ("sats 95. Ate lunch, about 75%", ["oxygen_saturation 95 %", "lunch 75 %"]),
        ("her sugar was high, 320", ["blood_glucose 320 mg/dL"]),
        ("oxygen fell to 88", ["oxygen_saturation 88 %"]),
        ("sugar keeps falling, 64 now", ["blood_glucose 64 mg/dL"]),
        ("her oxygen is running 88", ["oxygen_saturation 88 %"]),
        ("his sugar shot up to 322", ["blood_glucose 322 mg/dL"]),
        ("sugar 140, metformin 500", ["blood_glucose 140 mg/dL"]),
        ("sugar 140. A1C came back 7.8", ["blood_glucose 140 mg/dL", "other"]),
        ("sugars 110, 145", ["blood_glucose 110 mg/dL", "blood_glucose 145 mg/dL"]),
        ("pulse was racing at 110", ["palpitations", "heart_rate 110 bpm"]),
        ("weight up 3 lbs, now 168", ["weight_gain", "weight 168 lb"]),
        ("sugar 140, cholesterol was 180", ["blood_glucose 140 mg/dL"]),
    ],
)
async def test_reading_is_assigned_to_its_vital(text, expected):
    assert await extract_values(text) == expected


@pytest.mark.parametrize(
    "text", ["138/82", "BP 138 over 82", "bp 138 and 82", "one thirty eight over eighty two"]
)
async def test_blood_pressure_gives_two_rows(text):
    assert await extract_values(text) == [
        "blood_pressure_systolic 138 mmHg",
        "blood_pressure_diastolic 82 mmHg",
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("weight 71,4", "weight 71.4 kg"),
        ("sugar 5,5", "blood_glucose 5.5 mmol/L"),
        ("weight 134 lbs", "weight 134 lb"),
    ],
)
async def test_authors_units_apply_unless_a_unit_is_stated(text, expected):
    assert await extract_values(text, units=METRIC_UNITS) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "he's 84",
        "oxygen at 2 liters",
        "tea with 2 sugars",
        "pulse ox 94/78",
        "it's 95 degrees outside",
        "her birthday is 12/25",
        "mean arterial pressure 70 mmHg",
        "checked her blood pressure",
        "the Lakers won 112/98",
        "the insulin is 70/30",
        "the hearing aids cost 180 pounds",
        "it hit 98 degrees today",
        "her birthday is on the 21st",
        "her pulse is 20 higher than normal",
        "weight not done, left at 130",
    ],
)
async def test_no_reading_is_invented(text):
    assert await extract_values(text, conditions=["diabetes"]) == []


async def test_implausible_reading_is_kept_for_review():
    assert await extract_values("pulse 720") == ["heart_rate 720 bpm"]


@pytest.mark.parametrize(
    ("conditions", "expected"),
    [
        (["heart_failure"], ["weight 198 lb"]),
        (["diabetes"], ["blood_glucose 198 mg/dL"]),
        (["heart_failure", "diabetes"], []),
    ],
)
async def test_unnamed_reading_needs_one_daily_vital_that_fits(conditions, expected):
    assert await extract_values("he was 198 this morning", conditions=conditions) == expected


@pytest.mark.parametrize(("text", "expected"), [("meter says HI", "HI"), ("sugar reads LO", "LO")])
async def test_meter_display_is_text_without_a_number(text, expected):
    [row] = await extract_rows(text)

    assert (row.item_code, row.value_text, row.value_number) == ("blood_glucose", expected, None)


async def test_charted_set_is_read_in_its_conventional_order():
    values = await extract_values("VS: 132/80, 72, 18, 97.9, 96%")

    assert values[2:] == [
        "heart_rate 72 bpm",
        "respiratory_rate 18 breaths/min",
        "temperature 97.9 °F",
        "oxygen_saturation 96 %",
    ]


async def test_unnamed_number_continues_only_the_latest_vital():
    values = await extract_values("sugar 131, temp 98.6, 72")

    assert values == ["blood_glucose 131 mg/dL", "temperature 98.6 °F"]
