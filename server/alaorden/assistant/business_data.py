"""Loads a workspace's data into the engine's index, which each process caches."""

from dataclasses import replace
from functools import lru_cache
from uuid import UUID

from alaorden.assistant.engine.retrieval.business_index import BusinessIndex
from alaorden.assistant.engine.types import Branch, Business, Faq, Product, Synonym, WeeklyHours
from alaorden.assistant.faqs import select_faqs
from alaorden.assistant.models import AssistantConfig, AssistantFaq, AssistantProduct
from alaorden.assistant.products import select_products
from alaorden.company import models as company_models
from alaorden.company.queries import get_company_profile, list_branches
from alaorden.database import db

CACHED_INDEX_COUNT = 32


def load_business_index(config: AssistantConfig) -> BusinessIndex:
    """The settings, profile and branches are read each time, so a change applies at once."""
    workspace = config.workspace
    profile = get_company_profile(workspace.id)
    business = Business(
        name=workspace.name,
        city=profile.city,
        timezone=workspace.timezone,
        knowledge="\n".join([config.knowledge, *_describe_profile(profile)]),
        catalog_summary=profile.catalog_summary,
        branches=tuple(map(_convert_branch, list_branches(workspace.id))),
        handoff_keywords=tuple(config.handoff_keywords),
        synonyms=tuple(Synonym(**synonym) for synonym in config.synonyms),
        tone=config.get_tone(),
    )
    return _build_index(workspace.id, config.revision, business)


@lru_cache(maxsize=CACHED_INDEX_COUNT)
def _build_index(workspace_id: UUID, revision: UUID, business: Business) -> BusinessIndex:
    """`revision` is only part of the cache key; it stands for the FAQs and products."""
    faqs = db.session.scalars(select_faqs(workspace_id).order_by(AssistantFaq.id))
    products = db.session.scalars(select_products(workspace_id).order_by(AssistantProduct.id))
    return BusinessIndex(
        replace(
            business,
            faqs=tuple(Faq(str(faq.id), faq.question, faq.answer) for faq in faqs),
            products=tuple(
                Product(str(item.id), item.name, item.price_cop, item.description, item.in_stock)
                for item in products
            ),
        )
    )


def _describe_profile(profile: company_models.CompanyProfile) -> list[str]:
    labelled_values = {
        "Nuestro teléfono es": profile.phone,
        "Nuestro correo es": profile.email,
        "Nuestra página web es": profile.website,
        "Nuestro NIT es": profile.nit,
    }
    contact_lines = [f"{label} {value}" for label, value in labelled_values.items() if value]
    return [profile.description, profile.catalog_summary, *contact_lines]


def _convert_branch(branch: company_models.Branch) -> Branch:
    hours = tuple(WeeklyHours(item.weekday, item.opens, item.closes) for item in branch.hours)
    return Branch(str(branch.id), branch.name, branch.address, hours, branch.closed_on_holidays)
