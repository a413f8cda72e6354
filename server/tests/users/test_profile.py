from httpx import AsyncClient

from bellnote.schools.models import School


async def test_profile_has_the_school_name(
    school_student_client: AsyncClient, school: School
) -> None:
    assert (await school_student_client.get("/me")).json()["schoolName"] == school.name


async def test_update_changes_only_the_given_field(student_client: AsyncClient) -> None:
    await student_client.patch("/me", json={"displayName": " 서연 "})

    profile = (await student_client.get("/me")).json()
    assert (profile["displayName"], profile["language"]) == ("서연", "en")


async def test_update_cannot_change_the_role(student_client: AsyncClient) -> None:
    assert (await student_client.patch("/me", json={"role": "staff"})).json()["role"] == "student"


async def test_school_student_cannot_change_the_name(school_student_client: AsyncClient) -> None:
    response = await school_student_client.patch("/me", json={"displayName": "Nickname"})

    assert response.json()["code"] == "name_managed_by_school"
