from flask import Blueprint, render_template, request

from alaorden.accounts.models import Workspace
from alaorden.campaigns.unsubscribing import find_token_contact
from alaorden.contacts.models import OptOutSource
from alaorden.contacts.opt_out import set_opt_out
from alaorden.database import db

blueprint = Blueprint("unsubscribe", __name__, template_folder="templates")

PAGE = "campaigns/unsubscribe.html"


@blueprint.route("/unsubscribe/<token>", methods=["GET", "POST"])
def unsubscribe_contact(token: str) -> tuple[str, int]:
    """Only POST opts out, because mail scanners follow links."""
    contact = find_token_contact(token)
    if contact is None:
        return render_template(PAGE), 404
    if request.method == "POST":
        set_opt_out(contact, True, OptOutSource.UNSUBSCRIBE_LINK)
    business_name = db.session.get_one(Workspace, contact.workspace_id).name
    return render_template(PAGE, business_name=business_name, opt_out=contact.opt_out), 200
