"""`python -m dev.worker` runs the job worker alone."""

from bellnote.worker import create_worker, run_worker
from dev.adapters import build_dev_log_config, create_dev_adapters

if __name__ == "__main__":
    adapters = create_dev_adapters()
    run_worker(create_worker(adapters), build_dev_log_config(adapters.settings), with_beat=True)
