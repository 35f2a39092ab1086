import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx

TIMEOUT_SECONDS = 120


@contextmanager
def run_api_process(log_path, factory="mascate.main:create_app", **environment):
    """Start the API under uvicorn on a free loopback port, and yield a client for it."""
    with (
        socket.create_server(("127.0.0.1", 0), backlog=2048) as listener,
        log_path.open("w") as log_file,
    ):
        # uvicorn does not set this on a socket that it inherits.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        arguments = ["--factory", factory, "--fd", str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
                # The socket is already listening, so this waits until the API has started.
                client.get("/health").raise_for_status()
                yield client
        finally:
            process.terminate()
            process.wait()
