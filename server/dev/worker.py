"""`python -m dev.worker` runs the job worker alone."""

from bellnote.worker import create_worker, run_worker
from dev.adapters import DEV_LOG_CONFIG, create_dev_adapters

if __name__ == "__main__":
    run_worker(create_worker(create_dev_adapters()), DEV_LOG_CONFIG, with_beat=True)
