from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

# Loopback and private IPv4 addresses, on any port.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?"
)


def allow_preview_origin(app: FastAPI) -> None:
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
