from dataclasses import dataclass, field

from files.limits import MAX_ENTRY_LENGTH, MAX_SEGMENT_LENGTH


@dataclass(frozen=True)
class Technique:
    # The valid values of an entry's `section`; empty if the technique has no entries.
    sections: tuple[str | None, ...] = (None,)
    # For an entry's section, the section that its `parentId` or `relatedId` must refer to.
    parent_sections: dict[str | None, str] = field(default_factory=dict)
    related_sections: dict[str | None, str] = field(default_factory=dict)
    max_text_length: int = MAX_ENTRY_LENGTH
    can_collaborate: bool = False
    is_turn_based: bool = False
    round_kinds: tuple[str, ...] = ("timer",)


TECHNIQUES = {
    "brainstorm": Technique(can_collaborate=True, round_kinds=("timer", "silent", "vote")),
    "sixHats": Technique(
        sections=("white", "red", "yellow", "black", "green", "blue"),
        can_collaborate=True,
        round_kinds=("timer", "silent"),
    ),
    "corpse": Technique(
        max_text_length=MAX_SEGMENT_LENGTH, can_collaborate=True, is_turn_based=True
    ),
    "text": Technique(sections=()),
    "randomWords": Technique(),
    "forced": Technique(
        sections=("word", "link", "solution"),
        parent_sections={"link": "word"},
        related_sections={"link": "word"},
    ),
    "attributes": Technique(
        sections=("part", "improvement"), parent_sections={"improvement": "part"}
    ),
    "qa": Technique(
        sections=("question", "answer"),
        parent_sections={"answer": "question"},
        can_collaborate=True,
        round_kinds=("timer", "silent"),
    ),
    "transformation": Technique(sections=("start", "end", "stage")),
    "scamper": Technique(
        sections=("S", "C", "A", "M", "P", "E", "R"),
        can_collaborate=True,
        round_kinds=("timer", "silent"),
    ),
}
