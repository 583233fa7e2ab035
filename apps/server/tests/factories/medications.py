from uuid import uuid4

from tests.factories.observations import save_observation


def build_medication(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Lasix",
        "dose": "40 mg",
        "dailyTimes": ["08:00", "20:00"],
        **overrides,
    }


async def create_medication(member, **overrides):
    response = await member.post("medications", json=build_medication(**overrides))
    return response.raise_for_status().json()


async def edit_medication(member, medication, **changes):
    return await member.put(f"medications/{medication['id']}", json=medication | changes)


async def save_dose(member, medication, item_code="medication_taken", **overrides):
    return await save_observation(member, item_code, medicationId=medication["id"], **overrides)
