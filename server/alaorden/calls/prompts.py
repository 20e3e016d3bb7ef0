"""What the voice says besides the assistant's replies. The wording suits both tú and usted."""

DEFAULT_GREETING = "¡Hola! Gracias por llamar."
SPEECH_PROMPT = "¿En qué puedo ayudar? Para hablar con una persona, tecla 0."
SPEECH_UNAVAILABLE = "Por ahora solo puedo atender con el teclado."
UNKNOWN_KEY = "Esa opción no existe."
SILENCE = "¿Aló? No escuché nada."
GOODBYE = "Gracias por llamar. Hasta pronto."
TRANSFER = "Un momento, ya paso la llamada a una persona del equipo."
CALL_BACK = "En este momento nadie puede contestar. El equipo va a devolver la llamada. Gracias."
CALL_LATER = "En este momento nadie puede contestar. Por favor, llamar más tarde. Gracias."


def build_disclosure(business_name: str) -> str:
    return f"Soy el asistente automático de {business_name}, y esta llamada se transcribe."
