"""Totals, and orders that are placed once the customer confirms them."""

from alaorden.assistant.engine.language.clauses import Clause
from alaorden.assistant.engine.phrasing import format_pesos
from alaorden.assistant.engine.skills.social import is_confirmation, is_refusal
from alaorden.assistant.engine.state import OrderDraft
from alaorden.assistant.engine.turn import NO_ANSWER, Answer, Turn
from alaorden.assistant.engine.types import OrderLine, PlaceOrder, Product, Source, SourceKind


def create_product_sources(products: list[Product]) -> tuple[Source, ...]:
    return tuple(Source(SourceKind.PRODUCT, product.id, product.name) for product in products)


def describe_total(turn: Turn, order: PlaceOrder) -> str:
    lines = [
        turn.render(
            "order_line" if line.quantity > 1 else "order_line_single",
            quantity=line.quantity,
            name=line.product.name,
            price=format_pesos(line.product.price_cop),
            total=format_pesos(line.total_cop),
        )
        for line in order.lines
    ]
    return turn.render("order_total", lines="\n".join(lines), total=format_pesos(order.total_cop))


def propose_order(turn: Turn, quantities: dict[str, int]) -> Answer:
    """Summarise `quantities` at today's prices and ask for confirmation."""
    order = _create_order(turn, quantities)
    if order is None:
        turn.state.order = None
        return NO_ANSWER
    turn.state.booking = None
    turn.state.order = OrderDraft(quantities=quantities, quoted_total_cop=order.total_cop)
    return Answer(
        f"{describe_total(turn, order)} {turn.render('order_ask_confirmation')}",
        create_product_sources([line.product for line in order.lines]),
    )


def continue_order(turn: Turn, message: Clause) -> Answer | None:
    """Handle a yes or a no to the pending order; return None for any other message."""
    draft = turn.state.order
    if draft is None:
        return None
    if is_refusal(message):
        turn.state.order = None
        return Answer(turn.render("order_discarded"))
    if not is_confirmation(message):
        return None
    order = _create_order(turn, draft.quantities)
    was_asked_something_else, turn.state.is_choosing_product = turn.state.is_choosing_product, False
    if order is None or order.total_cop != draft.quoted_total_cop or was_asked_something_else:
        return propose_order(turn, draft.quantities)
    turn.state.order = None
    turn.state.topic = None
    return Answer(
        turn.render("order_placed", total=format_pesos(order.total_cop)),
        create_product_sources([line.product for line in order.lines]),
        actions=(order,),
    )


def _create_order(turn: Turn, quantities: dict[str, int]) -> PlaceOrder | None:
    """Return None if a product has been deleted or has sold out."""
    lines = []
    for product_id, quantity in quantities.items():
        product = turn.index.catalog.find_product(product_id)
        if product is None or not product.in_stock:
            return None
        lines.append(OrderLine(product, quantity))
    return PlaceOrder(tuple(lines))
