"""The development worker with its beat scheduler: `python -m dev.worker`."""

from celery.beat import EmbeddedService

from dev.settings import DevSettings
from kithnote.gateways import create_gateways
from kithnote.worker import create_worker


def main() -> None:
    settings = DevSettings()
    worker = create_worker(settings, create_gateways(settings))
    # With `--beat`, two processes race to create the broker's tables. Threads share its lock.
    EmbeddedService(worker, thread=True, scheduler_cls=worker.conf.beat_scheduler).start()
    worker.worker_main(["--quiet", "worker", "--pool=threads", "--concurrency=4"])


if __name__ == "__main__":
    main()
