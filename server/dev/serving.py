import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from fastapi import FastAPI

from apto.settings import Settings
from dev.settings import HOST


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def serve_in_subprocess(app_path: str, settings: Settings) -> Iterator[tuple[str, subprocess.Popen[bytes]]]:
    """Yield the base URL and the process. Requests wait in the socket's backlog until the app has started."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "MODEL_BASE_URL": settings.model_base_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }
    with socket.create_server((HOST, 0), backlog=1024) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        command = [sys.executable, "-m", "uvicorn", app_path, f"--fd={listener.fileno()}", "--log-level=warning"]
        with subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]) as process:
            try:
                yield f"http://{HOST}:{listener.getsockname()[1]}", process
            finally:
                process.kill()


@contextmanager
def serve_in_thread(app: FastAPI, port: int = 0) -> Iterator[str]:
    """Serve app on loopback and yield its base URL. Port 0 selects a free port."""
    server = uvicorn.Server(uvicorn.Config(app, host=HOST, port=port, log_level="warning", timeout_graceful_shutdown=1))
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    while not server.started:
        if not thread.is_alive():
            raise RuntimeError(f"could not start a server on port {port}")
        time.sleep(0.01)
    try:
        yield f"http://{HOST}:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        thread.join()
