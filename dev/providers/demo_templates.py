"""The WhatsApp templates of the demo business, in the Graph API's format."""

from dev.providers.accounts import JsonObject


def build_template(
    template_id: str,
    name: str,
    body: str,
    examples: dict[str, str],
    *,
    category: str = "UTILITY",
    status: str = "APPROVED",
    header_format: str | None = None,
) -> JsonObject:
    parameters = [{"param_name": key, "example": value} for key, value in examples.items()]
    header = [{"type": "HEADER", "format": header_format}] if header_format else []
    return {
        "id": template_id,
        "name": name,
        "language": "es_CO",
        "category": category,
        "status": status,
        "rejected_reason": "INCORRECT_CATEGORY" if status == "REJECTED" else "NONE",
        "parameter_format": "NAMED",
        "components": [
            *header,
            {"type": "BODY", "text": body, "example": {"body_text_named_params": parameters}},
        ],
    }


DEMO_TEMPLATES = [
    build_template(
        "800001",
        "appointment_reminder",
        "Hola {{name}}, te recordamos tu cita del {{date}} a las {{time}} con {{business}}. "
        "Si necesitas cambiarla, responde este mensaje.",
        {"name": "Ana", "business": "La Espiga", "date": "lunes 15 de marzo", "time": "3:30 p. m."},
    ),
    build_template(
        "800002",
        "retomar_conversacion",
        "Hola {{name}}, te escribimos de {{business}} por tu consulta. ¿Seguimos por aquí?",
        {"name": "Ana", "business": "La Espiga"},
    ),
    build_template(
        "800003",
        "pedido_listo",
        "Hola {{name}}, tu pedido de {{pedido}} ya está listo. Puedes recogerlo hasta las 7 p. m.",
        {"name": "Ana", "pedido": "torta de tres leches"},
    ),
    build_template(
        "800004",
        "promo_fin_de_semana",
        "Hola {{name}}, este fin de semana en {{business}} tienes 2x1 en pandebono. "
        "Responde BAJA si no quieres más promociones.",
        {"name": "Ana", "business": "La Espiga"},
        category="MARKETING",
    ),
    build_template(
        "800005",
        "tortas_de_temporada",
        "Hola {{name}}, llegaron las tortas de temporada a {{business}}. ¿Te apartamos una?",
        {"name": "Ana", "business": "La Espiga"},
        category="MARKETING",
        header_format="IMAGE",
    ),
    build_template(
        "800006",
        "postre_de_regalo",
        "¡Feliz cumpleaños, {{name}}! Pasa esta semana por tu postre de regalo.",
        {"name": "Ana"},
        category="MARKETING",
        status="PENDING",
    ),
    build_template(
        "800007",
        "descuento_desayunos",
        "Hola {{name}}, los desayunos tienen 20 % de descuento hasta el viernes.",
        {"name": "Ana"},
        status="REJECTED",
    ),
]
