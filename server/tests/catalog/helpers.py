def search_ids(api_client, section, query):
    results = api_client.get("/api/v1/search", {"q": query}).json()[section]
    return [int(result["id"]) for result in results]
