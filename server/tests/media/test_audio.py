import io
import math
import struct
import wave

import av
import pytest

from alaorden.media import audio
from alaorden.media.audio import analyze_audio, convert_audio
from alaorden.media.errors import UnreadableMediaError

SAMPLE_RATE = 16000


def create_wav(amplitudes_per_second, channel_count=1):
    content = io.BytesIO()
    with wave.open(content, "wb") as file:
        file.setparams((channel_count, 2, SAMPLE_RATE, 0, "NONE", ""))
        for amplitude in amplitudes_per_second:
            for index in range(SAMPLE_RATE):
                sample = round(amplitude * math.sin(2 * math.pi * 440 * index / SAMPLE_RATE))
                file.writeframesraw(struct.pack("<h", sample) * channel_count)
    return content


def convert_to(source, mime_type):
    target = io.BytesIO()
    convert_audio(source, target, mime_type)
    return target


def test_duration_is_counted_in_seconds():
    assert analyze_audio(create_wav([9000] * 3)).duration_sec == 3


def test_waveform_is_relative_to_the_loudest_peak():
    waveform = analyze_audio(create_wav([0, 10000, 20000])).waveform

    assert len(waveform) == 48
    assert [waveform[8], waveform[24], waveform[40]] == pytest.approx([0, 50, 100], abs=2)


def test_silence_has_a_flat_waveform():
    assert analyze_audio(create_wav([0])).waveform == [0] * 48


@pytest.mark.parametrize(("mime_type", "codec"), [("audio/ogg", "opus"), ("audio/mp4", "aac")])
def test_conversion_writes_mono_audio_in_the_requested_codec(mime_type, codec):
    target = convert_to(create_wav([9000], channel_count=2), mime_type)

    with av.open(target) as container:
        context = container.streams.audio[0].cctx
        assert (context.name, context.layout.name) == (codec, "mono")


def test_opus_converted_to_aac_keeps_its_duration_and_sound():
    voice_note = convert_to(create_wav([0] * 4 + [9000] * 4), "audio/ogg")

    info = analyze_audio(convert_to(voice_note, "audio/mp4"))

    assert info.duration_sec == 8
    assert info.waveform[10] == 0
    assert info.waveform[40] > 70


def test_unknown_mime_type_is_rejected():
    with pytest.raises(ValueError, match="audio/flac"):
        convert_to(create_wav([9000]), "audio/flac")


@pytest.mark.parametrize(
    "content",
    [b"", b"not audio" * 100, create_wav([]).getvalue()],
    ids=["empty", "text", "no samples"],
)
def test_content_without_audio_is_unreadable(content):
    with pytest.raises(UnreadableMediaError):
        analyze_audio(io.BytesIO(content))


def test_playlist_cannot_read_another_file(tmp_path, monkeypatch):
    (tmp_path / "other.wav").write_bytes(create_wav([9000]).getvalue())
    monkeypatch.chdir(tmp_path)

    with pytest.raises(UnreadableMediaError):
        analyze_audio(io.BytesIO(b"ffconcat version 1.0\nfile other.wav\n"))


def test_audio_over_the_duration_limit_is_unreadable(monkeypatch):
    monkeypatch.setattr(audio, "MAX_DURATION_SEC", 1)

    with pytest.raises(UnreadableMediaError, match="longer than 1 seconds"):
        convert_to(create_wav([9000] * 2), "audio/ogg")


def test_metadata_that_is_not_utf8_is_ignored():
    info_chunk = b"LIST\x10\x00\x00\x00INFOINAM\x04\x00\x00\x00a\xf1o\x00"
    content = create_wav([9000]).getvalue().replace(b"data", info_chunk + b"data", 1)

    assert analyze_audio(io.BytesIO(content)).duration_sec == 1
