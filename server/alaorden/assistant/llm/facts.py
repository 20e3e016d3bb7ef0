"""Selects the facts that the language model may use. Only what the owner taught is eligible."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from alaorden.assistant.engine.language.clauses import create_clause
from alaorden.assistant.engine.language.questions import Question
from alaorden.assistant.engine.phrasing import format_pesos
from alaorden.assistant.engine.retrieval.business_index import BusinessIndex
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.engine.types import Product, Reply, Source, SourceKind

MAX_PASSAGES = 12
MAX_PRODUCTS = 10


@dataclass(frozen=True)
class Fact:
    text: str
    sources: tuple[Source, ...]


def select_facts(
    index: BusinessIndex, text: str, state: DialogueState, engine_reply: Reply, today: date
) -> list[Fact]:
    """The engine's own answer comes first: it holds the totals and hours that it computed."""
    words = index.analyzer.read_customer_words(f"{text} , {state.topic_text}")
    question = Question(create_clause(words, today, has_question_mark=True))
    ranked = [match.passage for match in index.passages.rank_passages(question)]
    # The model can match a paraphrase that shares no term, so other passages fill the free room.
    passages = [
        *ranked,
        *(item for item in index.passages.passages[:MAX_PASSAGES] if item not in ranked),
    ]
    product_scores: Counter[int] = Counter()
    for term in question.subject_terms:
        product_scores.update(index.catalog.find_products(term).keys())
    best_indexes = [position for position, _ in product_scores.most_common(MAX_PRODUCTS)]
    facts = [] if engine_reply.handoff_reason else [Fact(engine_reply.text, engine_reply.sources)]
    for passage in passages[:MAX_PASSAGES]:
        prefix = f"{passage.source.title} " if passage.source.kind is SourceKind.FAQ else ""
        facts.append(Fact(prefix + passage.text, (passage.source,)))
    return facts + [_describe_product(index.catalog.entries[i].product) for i in best_indexes]


def _describe_product(product: Product) -> Fact:
    stock = "disponible" if product.in_stock else "agotado"
    return Fact(
        f"{product.name}: {format_pesos(product.price_cop)}, {stock}. {product.description}",
        (Source(SourceKind.PRODUCT, product.id, product.name),),
    )
