"""The production HTTP server: `gunicorn --config config/gunicorn.py`. See docs/deployment.md."""

import os

wsgi_app = "config.wsgi"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))

# Threads keep a worker answering while a request waits for SMTP, a store or the object storage.
# Each thread takes one connection, so DATABASE_POOL_SIZE must be at least `threads`.
worker_class = "gthread"
threads = 4

# The service manager starts and stops the process, and its user has no home for the socket.
control_socket_disable = True
