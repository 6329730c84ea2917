from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework.views import APIView

from core.schema import ApiSchema
from live.serializers import EVENT_SERIALIZERS, PingMessageSerializer


class LiveSchemaGenerator(SchemaGenerator):
    """Adds the socket's messages, which no HTTP route refers to, to the schema's components."""

    def parse(self, input_request: Any, public: bool) -> Any:
        schema = ApiSchema()
        schema.view = APIView(request=None)
        schema.registry = self.registry
        schema.method = "GET"
        live_event = PolymorphicProxySerializer(
            component_name="LiveEvent",
            serializers=dict(EVENT_SERIALIZERS),
            resource_type_field_name="type",
        )
        schema.resolve_serializer(live_event, "response")
        schema.resolve_serializer(PingMessageSerializer, "request")
        return super().parse(input_request, public)  # type: ignore[no-untyped-call]
