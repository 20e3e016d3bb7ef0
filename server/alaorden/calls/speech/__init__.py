"""Speech synthesis and recognition, on 8 kHz 16-bit mono PCM."""
