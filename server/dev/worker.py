"""`python -m dev.worker` runs the job worker alone."""

from bellnote.worker import create_worker, run_worker
from dev.adapters import create_dev_adapters

if __name__ == "__main__":
    run_worker(create_worker(create_dev_adapters()), with_beat=True)
