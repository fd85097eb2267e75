import socket
from contextlib import suppress
from threading import Thread

from sqlalchemy import make_url

from dev.settings import HOST


def copy_stream(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)


class TcpProxy:
    """Forwards a loopback port to the server at target_url, so that a test can interrupt the connection."""

    def __init__(self, target_url, default_port):
        url = make_url(target_url)
        self._target_address = (url.host, url.port or default_port)
        self._listener = socket.create_server((HOST, 0))
        self._sockets = []
        self._is_forwarding = True
        self.url = url.set(host=HOST, port=self._listener.getsockname()[1]).render_as_string(hide_password=False)
        Thread(target=self._accept_connections, daemon=True).start()

    def _accept_connections(self):
        while True:
            client_socket, _ = self._listener.accept()
            if not self._is_forwarding:
                client_socket.close()
                continue
            server_socket = socket.create_connection(self._target_address)
            self._sockets += [client_socket, server_socket]
            Thread(target=copy_stream, args=(client_socket, server_socket), daemon=True).start()
            Thread(target=copy_stream, args=(server_socket, client_socket), daemon=True).start()

    def start_outage(self):
        self._is_forwarding = False
        while self._sockets:
            with suppress(OSError), self._sockets.pop() as connected_socket:
                connected_socket.shutdown(socket.SHUT_RDWR)

    def end_outage(self):
        self._is_forwarding = True
