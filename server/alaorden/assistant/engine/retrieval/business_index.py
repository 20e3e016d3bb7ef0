from alaorden.assistant.engine.language.analyzer import Analyzer
from alaorden.assistant.engine.language.term_extraction import extract_terms
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.passages import PassageIndex
from alaorden.assistant.engine.retrieval.term_index import TermIndex
from alaorden.assistant.engine.types import Business

ADDRESS_WEIGHT = 0.6


class BusinessIndex:
    """A business's data prepared for retrieval. It is read-only, so threads can share it."""

    def __init__(self, business: Business) -> None:
        self.business = business
        product_names = [product.name for product in business.products]
        self.analyzer = Analyzer(_list_texts(business), business.synonyms, product_names)
        self.catalog = Catalog(business, self.analyzer)
        self.passages = PassageIndex(business, self.analyzer, self.catalog)
        self.branches = TermIndex()
        for index, branch in enumerate(business.branches):
            for text, weight in (
                (branch.name, 1.0),
                (branch.address, ADDRESS_WEIGHT),
                (f"{business.name} {business.city}", ADDRESS_WEIGHT),
            ):
                terms = extract_terms(self.analyzer.read_business_words(text))
                self.branches.add_terms(index, terms, weight)


def _list_texts(business: Business) -> list[str]:
    return [
        business.name,
        business.city,
        business.knowledge,
        *(f"{faq.question} {faq.answer}" for faq in business.faqs),
        *(f"{product.name} {product.description}" for product in business.products),
        *(f"{branch.name} {branch.address}" for branch in business.branches),
    ]
