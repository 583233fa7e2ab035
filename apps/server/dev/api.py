"""The development API with its fake SMTP server: `python -m dev.api`."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import DevSettings
from dev.smtp_server import run_smtp_server
from kithnote.gateways import create_gateways
from kithnote.main import create_app


def serve_api(settings: DevSettings) -> None:
    with run_smtp_server(settings.smtp_port) as inbox:
        app = create_app(settings, create_gateways(settings))
        app.add_api_route("/dev/mails", inbox.list_mails, include_in_schema=False)
        # The browser preview is served from another port.
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
        uvicorn.run(app, host=settings.api_host, port=settings.api_port)


if __name__ == "__main__":
    serve_api(DevSettings())
