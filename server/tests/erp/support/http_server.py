"""A loopback HTTP server that passes each request to a function."""

from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import httpx


@contextmanager
def serve_http(handle_request):
    """Yield the server's URL. A handler that returns None drops the connection."""

    class RequestHandler(BaseHTTPRequestHandler):
        def dispatch_request(self):
            content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
            request = httpx.Request(
                self.command, self.path, headers=self.headers.items(), content=content
            )
            response = handle_request(request)
            if response is not None:
                self.send_response(response.status_code)
                for name, value in response.headers.items():
                    self.send_header(name, value)
                self.end_headers()
                self.wfile.write(response.content)

        do_GET = do_PUT = do_POST = dispatch_request  # noqa: N815

        def log_message(self, *_arguments):
            """Keep requests out of the test output."""

    with ThreadingHTTPServer(("127.0.0.1", 0), RequestHandler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()


@contextmanager
def serve_lossy_proxy(settings):
    """Yield settings that lose the first response to each distinct write, after it commits."""
    seen_writes = set()

    def forward_request(request):
        response = httpx.request(
            request.method,
            httpx.URL(str(settings.url)).copy_with(raw_path=request.url.raw_path),
            headers=request.headers,
            content=request.content,
            timeout=120,
        )
        write = (request.url.path, request.content)
        if is_write(request) and write not in seen_writes:
            seen_writes.add(write)
            return None
        return httpx.Response(response.status_code, content=response.content)

    with serve_http(forward_request) as url:
        yield type(settings)(**settings.model_dump() | {"url": url + settings.url.path})


def is_write(request):
    tryton_methods = (b'.create"', b'.write"', b'.quote"', b'.confirm"')
    return request.method == "PUT" or any(method in request.content for method in tryton_methods)
