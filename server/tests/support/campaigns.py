"""Creates campaigns through the API and runs the worker's part in the test's thread."""

from datetime import timedelta

from alaorden.campaigns.jobs import enqueue_due_campaigns
from tests.support import factories
from tests.support.jobs import run_jobs, run_next_job, run_tick


def create_customers(workspace, count, **columns):
    return [
        factories.create_contact(
            workspace, f"Cliente {index}", phone=factories.build_customer().phone, **columns
        )
        for index in range(count)
    ]


class CampaignClient:
    """Drives one campaign. `values` are the fields of `POST /campaigns`."""

    def __init__(self, api, clock, **values):
        self.api, self.clock = api, clock
        response = api.post("/campaigns", {"name": "Promo", **values})
        assert response.status_code == 201, response.json
        self.path = f"/campaigns/{response.json['id']}"

    def fetch(self):
        return self.api.get(self.path).json

    def update(self, **values):
        return self.api.patch(self.path, values)

    def post(self, action, body=None):
        return self.api.post(f"{self.path}/{action}", body)

    def list_recipients(self, metric):
        return self.api.get(f"{self.path}/recipients", query={"metric": metric}).json["items"]

    def queue_first_batch(self):
        """Launch and dispatch one batch, leaving its send jobs in the queue."""
        run_jobs()
        self.post("launch")
        run_tick(enqueue_due_campaigns)
        run_next_job()

    def run_pending_work(self):
        run_tick(enqueue_due_campaigns)
        run_jobs()

    def run_worker(self, seconds=3):
        for _ in range(seconds):
            self.run_pending_work()
            self.clock.shift(timedelta(seconds=1))

    def send(self):
        response = self.post("launch")
        assert response.status_code == 200, response.json
        self.run_worker()
        return self.fetch()
