async def create_invite(owner, **overrides):
    response = await owner.post("invites", json={"role": "viewer", **overrides})
    return response.raise_for_status().json()


async def accept_invite(user, code):
    return await user.post("/invites/accept", json={"code": code})
