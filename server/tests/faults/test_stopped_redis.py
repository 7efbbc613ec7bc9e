from tests.factories import TrackFactory
from tests.faults.play_uploads import PlayUploader
from tests.redis_process import redis_process

__all__ = ["redis_process"]


def test_listening_goes_on_while_redis_is_stopped(server, redis_process):
    track = TrackFactory()
    listener = PlayUploader(server=server, track=track, play_count=1)
    server.start(redis_url=f"unix://{redis_process.socket_path}")
    like_route = f"/library/likes/{track.id}"
    server.client.put(like_route, headers=listener.headers).raise_for_status()

    redis_process.stop()

    requests = [
        ("GET", "/home"),
        ("GET", "/search?q=track"),
        ("GET", f"/tracks/{track.id}/stream"),
        ("DELETE", like_route),
        ("PUT", like_route),
    ]
    failed_requests = [
        request
        for request in requests
        if not server.client.request(*request, headers=listener.headers).is_success
    ]
    assert failed_requests == []
    assert listener.upload_all_plays() == [200]
