"""Recognises a customer's request to stop receiving campaigns."""

import re

from alaorden.text import fold_text

MAX_INSPECTED_LENGTH = 500

_COURTESY = re.compile(
    r"\b(hola|buen[oa]s?( dias?| tardes| noches)?|por ?favor|porfa|(muchas )?gracias|ya)\b"
)
# These words also have everyday meanings, so they count only as the whole message.
# "Cancelar" is absent because in Colombia it means "to pay".
_KEYWORD = re.compile(r"(de )?baja|stop|parar|detener|unsubscribe")
_ADVERTISING = r"(mensajes?|publicidad|promociones|promos|ofertas|correos|campanas|spam)"
_SEND = r"(manden|mande|mandes|envien|envie|envies)"
_RECEIVE = rf"(recibir|seguir recibiendo|que me {_SEND})"
_WRITE = r"(escriban|escriba|escribas|contacten|contacte|contactes|molesten|moleste|molestes)"
_PHRASES = re.compile(
    "|".join(
        rf"\b{phrase}\b"
        for phrase in [
            rf"no me {_WRITE}( nunca| nada)? mas(?! (tarde|temprano|de \w+|que))",
            rf"no me {_WRITE}$",
            rf"no (me )?{_SEND} ((mas|su|sus|es[ao]s?|est[ao]s?|tant[ao]s?) )*{_ADVERTISING}"
            r"(?! de voz)",
            rf"no me {_SEND} nada mas$",
            rf"no (quiero|deseo|autorizo) ({_RECEIVE} )?"
            rf"((mas|su|sus|es[ao]s?|est[ao]s?) )+{_ADVERTISING}",
            rf"no (quiero|deseo|autorizo) {_RECEIVE} {_ADVERTISING}",
            r"no (quiero|deseo|autorizo) publicidad",
            rf"no (quiero|deseo) que me ({_WRITE}|sigan? escribiendo)",
            rf"no mas {_ADVERTISING}",
            r"no me (vuelvan|vuelva|vuelvas) a (escribir|contactar|molestar)",
            r"no (vuelvan|vuelva|vuelvas) a (escribirme|contactarme|molestarme)",
            r"no me (sigan|siga|sigas) (escribiendo|molestando)",
            r"(dejen|deje|deja) de (escribirme|molestarme|contactarme)",
            rf"(dejen|deje|deja) de (mandarme|enviarme|mandar|enviar) {_ADVERTISING}",
            r"(darme|denme|deme|dame|me doy|me den|me dan|me pueden? dar) de baja",
            r"(saqu|quit|borr|elimin|retir)(en|e|a)me de (la|su|sus|esta) (listas?|bases?)",
            r"(borren|borre|eliminen|elimine) mi (numero|contacto|correo)",
            r"cancelar (la |mi )?suscripcion",
            rf"(detener|parar) (l[ao]s? )?{_ADVERTISING}",
            r"desuscrib(ir|irme|anme)",
        ]
    )
)


def is_opt_out_request(text: str) -> bool:
    # Commas are kept: "no, mándeme más promociones" asks for the opposite.
    words = " ".join(re.findall("[a-z0-9]+|,", fold_text(text[:MAX_INSPECTED_LENGTH])))
    request = " ".join(_COURTESY.sub("", words).split()).strip(" ,")
    return bool(_KEYWORD.fullmatch(request) or _PHRASES.search(request))
