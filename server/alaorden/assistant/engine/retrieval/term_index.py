from collections import defaultdict
from collections.abc import Iterable

from alaorden.assistant.engine.language.terms import Term, get_search_keys


class TermIndex:
    """An inverted index from terms to the documents that contain them or a synonym."""

    def __init__(self) -> None:
        self._postings: dict[str, dict[int, float]] = defaultdict(dict)

    def add_terms(self, document_index: int, terms: Iterable[Term], weight: float = 1) -> None:
        for term in terms:
            for key, strength in term.get_document_keys().items():
                postings = self._postings[key]
                postings[document_index] = max(postings.get(document_index, 0), strength * weight)

    def has_documents(self, term: Term) -> bool:
        return any(key in self._postings for key in get_search_keys(term))

    def find_documents(self, term: Term, literal_factor: float = 1) -> dict[int, float]:
        """Return the strength, from 0 to 1, with which each document satisfies `term`.

        `literal_factor` scales the matches on the word itself, as opposed to its concepts.
        """
        strengths: dict[int, float] = {}
        for key, key_strength in get_search_keys(term).items():
            key_strength *= 1 if key.startswith(("concept:", "kind_of:")) else literal_factor
            for document_index, strength in self._postings.get(key, {}).items():
                if strength * key_strength > strengths.get(document_index, 0):
                    strengths[document_index] = strength * key_strength
        return strengths
