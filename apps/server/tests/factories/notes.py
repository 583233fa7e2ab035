from uuid import uuid4


def build_note(**fields):
    return {"id": str(uuid4()), "text": "Please weigh her again tonight.", **fields}


async def post_note(member, **fields):
    return await member.post("notes", json=build_note(**fields))


async def create_note(member, **fields):
    return (await post_note(member, **fields)).raise_for_status().json()
