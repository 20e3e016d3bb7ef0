import pytest

from alaorden.campaigns.opt_out_phrases import is_opt_out_request


@pytest.mark.parametrize(
    "text",
    [
        "BAJA",
        "Baja, por favor.",
        "/stop",
        "Detener promociones",
        "no me escriban más",
        "Hola, ya no me escriban mas gracias",
        "Por favor no me escriban",
        "No me manden más mensajes 😡",
        "no quiero recibir más promociones",
        "No deseo recibir publicidad",
        "No quiero que me sigan escribiendo",
        "Quiero darme de baja",
        "Sáquenme de la lista",
        "dejen de enviarme publicidad",
        "No me vuelva a escribir",
        "no más mensajes",
        "Eliminen mi número",
    ],
)
def test_request_to_stop_is_recognised(text):
    assert is_opt_out_request(text)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "¿Tienen torta baja en azúcar?",
        "Ya baja mi hijo a recibir",
        "¿Me baja el precio?",
        "Cancelar",
        "Voy a cancelar por Nequi",
        "No me escriban más tarde, mejor ahora",
        "No me mande mensajes de voz",
        "No, mande más promociones",
        "No quiero la promo, quiero la torta grande",
        "No me escriba, llámeme",
        "Voy a salir a las 3",
    ],
)
def test_ordinary_message_is_not_a_request_to_stop(text):
    assert not is_opt_out_request(text)
