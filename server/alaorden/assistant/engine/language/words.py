from dataclasses import dataclass


@dataclass(frozen=True)
class Word:
    """A token after spelling correction, with the dictionary forms that it can stand for."""

    text: str
    lemma: str
    inflected_from: frozenset[str] = frozenset()
    is_verb_form: bool = False
    number: float | None = None
    is_money: bool = False

    @property
    def is_infinitive(self) -> bool:
        """Include the forms with pronouns: "abrirlo"."""
        return self.is_verb_form and self.text.startswith(tuple(self.inflected_from))

    def has_form(self, forms: frozenset[str]) -> bool:
        return self.has_exact_form(forms) or not self.inflected_from.isdisjoint(forms)

    def has_exact_form(self, forms: frozenset[str]) -> bool:
        return self.text in forms or self.lemma in forms
