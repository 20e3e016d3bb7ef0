"""Prices, stock, descriptions and totals of the products that a question names."""

from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.phrasing import format_pesos, join_items
from alaorden.assistant.engine.retrieval.answer_types import find_answer_types
from alaorden.assistant.engine.retrieval.product_matching import Mention
from alaorden.assistant.engine.skills.orders import (
    create_product_sources,
    describe_total,
    propose_order,
)
from alaorden.assistant.engine.turn import Answer, Turn
from alaorden.assistant.engine.types import OrderLine, PlaceOrder, Product, Source, SourceKind

PRODUCT_CUES = frozenset({"price", "stock", "order", "take_it", "details", "catalog", "inclusion"})
MAX_LISTED_PRODUCTS = 6
MAX_REMEMBERED_PRODUCTS = 50


def answer_products(turn: Turn, cues: frozenset[str], mentions: list[Mention]) -> Answer | None:
    """Return None if the question asks for a fact that the products' data does not have."""
    groups = [_list_candidates(turn, mention, cues) for mention in mentions]
    products = [product for group in groups for product in group]
    asked_types = (cues & ANSWER_TYPE_CUES) - {"price"}
    if any(asked_types - _find_answer_types(product) for product in products if asked_types):
        return None
    if "contents" in cues and not all(product.description for product in products):
        return None
    state = turn.state
    # The quantities given before "¿cuál?" apply only if the customer picks one of the options.
    is_choice = state.is_choosing_product and all(p.id in state.product_ids for p in products)
    pending_quantity = state.pending_quantity if is_choice else None
    lines = _list_pending_lines(turn) if is_choice else []
    lines += [
        OrderLine(group[0], mention.quantity or pending_quantity or 1)
        for mention, group in zip(mentions, groups, strict=True)
        if len(group) == 1
    ]
    has_quantity = bool(pending_quantity) or any(mention.quantity for mention in mentions)
    is_order = _is_order(cues, has_quantity)
    ambiguous = [(m, group) for m, group in zip(mentions, groups, strict=True) if len(group) > 1]
    # Only one choice can be pending, and a total must not leave a product out.
    if len(ambiguous) > 1 and (is_order or has_quantity):
        return None
    state.topic, state.topic_text = "product", ", ".join(group[0].name for group in groups)
    state.cues = sorted(cues & (PRODUCT_CUES | ANSWER_TYPE_CUES | {"addition"}))
    if ambiguous:
        mention, options = ambiguous[0]
        return _ask_which(turn, options, lines, mention.quantity or pending_quantity, cues)
    state.is_choosing_product, state.pending_quantity = False, None
    state.product_ids = [line.product.id for line in lines]
    state.quantities = {line.product.id: line.quantity for line in lines if line.quantity > 1}
    needs_total = is_order or state.quantities or (len(lines) > 1 and "price" in cues)
    if needs_total and not (len(mentions) > 1 and "alternative" in cues):
        return _answer_total(turn, lines, cues, is_order)
    has_details = bool(asked_types or "details" in cues)
    texts = [
        _describe_product(turn, product, cues, has_details or mention.uses_description)
        for product, mention in zip(products, mentions, strict=True)
    ]
    return Answer(" ".join(texts), create_product_sources(products))


def answer_catalog(turn: Turn, question: Question) -> Answer | None:
    """List what is in stock, within the customer's budget if there is one."""
    amounts = [word.number for word in question.clause.words if word.is_money and word.number]
    has_budget = bool(amounts) and "budget" in question.cues
    subjects = [term for term in question.subject_terms if not term.word.is_money]
    if subjects or not (has_budget or "catalog" in question.cues):
        return None
    business = turn.index.business
    if business.catalog_summary and not has_budget and "price" not in question.cues:
        source = Source(SourceKind.KNOWLEDGE, None, business.catalog_summary)
        return Answer(f"{business.catalog_summary}\n{turn.render('ask_for_product')}", (source,))
    products = [product for product in business.products if product.in_stock]
    if has_budget:
        affordable = (product for product in products if product.price_cop <= amounts[0])
        products = sorted(affordable, key=lambda product: -product.price_cop)
    elif "cheapest" in question.cues:
        products.sort(key=lambda product: product.price_cop)
    if not products:
        return None
    listed = products[:MAX_LISTED_PRODUCTS]
    template_name = "catalog_sample" if len(products) > len(listed) else "catalog"
    text = turn.render(template_name, lines=_format_lines(turn, listed))
    return Answer(text, create_product_sources(listed))


def _find_answer_types(product: Product) -> frozenset[str]:
    """A name can state a count ("x 100 cápsulas"), but its capitals name no person or origin."""
    return find_answer_types(product.description) | (find_answer_types(product.name) & {"count"})


def _is_order(cues: frozenset[str], has_quantity: bool) -> bool:
    """Match "2 buñuelos y un tinto" and "deme 6, ¿cuánto es?", but not "quiero el precio"."""
    if cues & {"price", "stock", "details"}:
        return "take_it" in cues or ("order" in cues and has_quantity)
    return has_quantity or bool(cues & {"order", "take_it"})


def _list_candidates(turn: Turn, mention: Mention, cues: frozenset[str]) -> list[Product]:
    products = [turn.index.catalog.entries[index].product for index in mention.candidates]
    if "cheapest" in cues:
        return [min(products, key=lambda product: (not product.in_stock, product.price_cop))]
    return products


def _list_pending_lines(turn: Turn) -> list[OrderLine]:
    """Return the products that were requested together with the one being chosen."""
    return [
        OrderLine(product, quantity)
        for product_id, quantity in turn.state.quantities.items()
        if (product := turn.index.catalog.find_product(product_id))
    ]


def _ask_which(
    turn: Turn,
    options: list[Product],
    known_lines: list[OrderLine],
    quantity: int | None,
    cues: frozenset[str],
) -> Answer:
    state = turn.state
    state.product_ids = [product.id for product in options[:MAX_REMEMBERED_PRODUCTS]]
    state.is_choosing_product, state.pending_quantity = True, quantity
    state.quantities = {line.product.id: line.quantity for line in known_lines}
    known = [line.product for line in known_lines]
    listed = sorted(options, key=lambda product: not product.in_stock)[:MAX_LISTED_PRODUCTS]
    template_name = "choose_product" if len(listed) == len(options) else "choose_among_many"
    lines = _format_lines(turn, listed, has_details=bool(cues & {"count", "details", "duration"}))
    texts = [_describe_product(turn, product, cues, has_details=False) for product in known]
    texts.append(turn.render(template_name, lines=lines, count=len(options)))
    return Answer(" ".join(texts), create_product_sources(known + listed))


def _format_lines(turn: Turn, products: list[Product], has_details: bool = False) -> str:
    return "\n".join(
        turn.render(
            "product_line" if product.in_stock else "product_line_sold_out",
            name=f"{product.name} ({product.description})"
            if has_details and product.description
            else product.name,
            price=format_pesos(product.price_cop),
        )
        for product in products
    )


def _answer_total(
    turn: Turn, lines: list[OrderLine], cues: frozenset[str], is_order: bool
) -> Answer:
    sold_out = [line.product for line in lines if not line.product.in_stock]
    available = [line for line in lines if line.product.in_stock]
    texts = [_describe_product(turn, product, cues, has_details=False) for product in sold_out]
    if available and is_order:
        draft = turn.state.order
        earlier = draft.quantities if draft and "addition" in cues else {}
        quantities = dict(earlier)
        for line in available:
            quantities[line.product.id] = quantities.get(line.product.id, 0) + line.quantity
        proposal = propose_order(turn, quantities)
        if proposal.handoff_reason:
            return proposal
        texts.append(proposal.text)
    elif available:
        texts.append(describe_total(turn, PlaceOrder(tuple(available))))
    return Answer(" ".join(texts), create_product_sources([line.product for line in lines]))


def _describe_product(turn: Turn, product: Product, cues: frozenset[str], has_details: bool) -> str:
    price = format_pesos(product.price_cop)
    if not product.in_stock:
        template_name = "sold_out_with_price" if "price" in cues else "sold_out"
        text = turn.render(template_name, name=product.name, price=price)
        if alternatives := _list_alternatives(turn, product):
            text += f" {turn.render('offer_alternatives', names=join_items(alternatives, 'o'))}"
        return text
    if has_details and product.description:
        description = product.description.rstrip(".")
        return turn.render("product_details", name=product.name, price=price, details=description)
    is_stock_question = "stock" in cues and "price" not in cues
    return turn.render("in_stock" if is_stock_question else "price", name=product.name, price=price)


def _list_alternatives(turn: Turn, product: Product) -> list[str]:
    """Return the names of up to two products in stock of the same kind, most similar first."""
    catalog = turn.index.catalog
    entry = catalog.entries[catalog.indexes_by_id[product.id]]
    indexes = catalog.heads.find_documents(entry.head) if entry.head else {}
    others = [
        catalog.entries[index] for index in indexes if catalog.entries[index].product.in_stock
    ]
    others.sort(key=lambda other: -len(other.name_stems & entry.name_stems))
    return [other.product.name for other in others[:2]]
