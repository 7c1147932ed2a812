async def test_reports_ok_when_the_database_answers(client):
    response = await client.get("/api/v1/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
