"""The development API with its fake SMTP server: `python -m dev.api`."""

from dataclasses import replace

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.extractor import FaultInjectingExtractor
from dev.invites import backdate_invite
from dev.settings import DevSettings
from dev.smtp_server import run_smtp_server
from kithnote.gateways import create_gateways
from kithnote.main import create_app


def serve_api(settings: DevSettings) -> None:
    with run_smtp_server(settings.smtp_port) as inbox:
        gateways = create_gateways(settings)
        extractor = FaultInjectingExtractor(gateways.extractor)
        app = create_app(settings, replace(gateways, extractor=extractor))
        app.add_api_route("/dev/extraction-failures", extractor.inject_failure, methods=["POST"])
        app.add_api_route("/dev/mails", inbox.list_mails, include_in_schema=False)
        app.add_api_route("/dev/invites/{invite_id}/backdate", backdate_invite, methods=["POST"])
        # The browser preview is served from another port.
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
        # A test client with a blocked event loop would reuse a connection closed after 5 seconds.
        uvicorn.run(app, host=settings.api_host, port=settings.api_port, timeout_keep_alive=600)


if __name__ == "__main__":
    serve_api(DevSettings())
