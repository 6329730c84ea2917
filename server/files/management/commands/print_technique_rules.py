import json
from typing import Any

from django.core.management.base import BaseCommand

from files.techniques import TECHNIQUES


class Command(BaseCommand):
    help = "Prints each technique's rules as JSON, from which the app's copy is generated."

    def handle(self, *args: Any, **options: Any) -> None:
        rules_by_id = {
            technique_id: {
                "canCollaborate": technique.can_collaborate,
                "maxEntryLength": technique.max_text_length,
                "hasTurns": technique.is_turn_based,
                "sharedRoundKinds": technique.round_kinds if technique.can_collaborate else [],
                "sections": technique.sections,
                "parentSections": technique.parent_sections,
                "relatedSections": technique.related_sections,
            }
            for technique_id, technique in TECHNIQUES.items()
        }
        self.stdout.write(json.dumps(rules_by_id, indent=2))
