"""The development worker with its beat scheduler: `python -m dev.worker`."""

from threading import Thread

from celery import beat

from dev.settings import DevSettings
from kithnote.gateways import create_gateways
from kithnote.worker import create_worker


def main() -> None:
    settings = DevSettings()
    worker = create_worker(settings, create_gateways(settings))
    scheduler = beat.Service(worker, scheduler_cls=worker.conf.beat_scheduler)
    # With `--beat`, two processes race to create the broker's tables. Threads share its lock.
    Thread(target=scheduler.start, daemon=True).start()
    worker.worker_main(["--quiet", "worker", "--pool=threads", "--concurrency=4"])


if __name__ == "__main__":
    main()
