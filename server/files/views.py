from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user_id
from core.errors import ApiError, ErrorCode
from core.schema import describe_operation
from core.serializers import JsonObject, deserialize, serialize
from core.views import ApiView
from files import selectors, serializers
from files.access import OWNER_ERRORS, READ_ERRORS, WRITE_ERRORS
from files.services import entries, entry_deletion, files, projects


class FileListView(ApiView):
    @describe_operation("listFiles", response=serializers.FileListSerializer)
    def get(self, request: Request) -> Response:
        member_files = selectors.list_files(user_id=get_user_id(request))
        return Response(serialize(serializers.FileListSerializer, {"files": member_files}))


class FileView(ApiView):
    @describe_operation("getSnapshot", response=serializers.SnapshotSerializer, errors=READ_ERRORS)
    def get(self, request: Request, file_id: UUID) -> Response:
        snapshot = selectors.get_snapshot(user_id=get_user_id(request), file_id=file_id)
        return Response(serialize(serializers.SnapshotSerializer, snapshot))

    @describe_operation(
        "putFile",
        request=serializers.FileRequestSerializer,
        response=serializers.FileSerializer,
        errors=[*OWNER_ERRORS, ErrorCode.FILE_LIMIT, ErrorCode.FILE_CONFLICT],
    )
    def put(self, request: Request, file_id: UUID) -> Response:
        values = deserialize(serializers.FileRequestSerializer, request.data)
        file = files.upsert_file(user_id=get_user_id(request), file_id=file_id, values=values)
        return Response(serialize(serializers.FileSerializer, file))

    @describe_operation("deleteFile", errors=[ErrorCode.NOT_OWNER, ErrorCode.NO_ACCESS])
    def delete(self, request: Request, file_id: UUID) -> Response:
        files.delete_file(user_id=get_user_id(request), file_id=file_id)
        return Response(status=204)


class EntryView(ApiView):
    @describe_operation(
        "putEntry",
        request=serializers.EntryRequestSerializer,
        response=serializers.EntryWriteResultSerializer,
        errors=[
            *WRITE_ERRORS,
            ErrorCode.ENTRY_LIMIT,
            ErrorCode.CONSECUTIVE_SEGMENT,
            ErrorCode.ENTRY_DELETED,
        ],
    )
    def put(self, request: Request, file_id: UUID, entry_id: UUID) -> Response:
        values = deserialize(serializers.EntryRequestSerializer, request.data)
        revision, [result] = entries.upsert_entries(
            user_id=get_user_id(request),
            file_id=file_id,
            writes=[entries.EntryWrite(entry_id, values)],
        )
        if isinstance(result, ApiError):
            raise result
        return Response({**result, "revision": revision})

    @describe_operation("deleteEntry", errors=[*WRITE_ERRORS, ErrorCode.NOT_OWNER])
    def delete(self, request: Request, file_id: UUID, entry_id: UUID) -> Response:
        entry_deletion.delete_entry(
            user_id=get_user_id(request), file_id=file_id, entry_id=entry_id
        )
        return Response(status=204)


class EntryBatchView(ApiView):
    @describe_operation(
        "putEntryBatch",
        request=serializers.EntryBatchRequestSerializer,
        response=serializers.EntryBatchResultSerializer,
        errors=WRITE_ERRORS,
    )
    def post(self, request: Request, file_id: UUID) -> Response:
        items = deserialize(serializers.EntryBatchRequestSerializer, request.data)["entries"]
        revision, results = entries.upsert_entries(
            user_id=get_user_id(request),
            file_id=file_id,
            writes=[parse_write(item) for item in items],
        )
        item_results = [
            {"id": item["id"], "error": result.build_body()}
            if isinstance(result, ApiError)
            else {"id": item["id"], **result}
            for item, result in zip(items, results, strict=True)
        ]
        return Response({"revision": revision, "results": item_results})


def parse_write(item: JsonObject) -> entries.EntryWrite | ApiError:
    try:
        return entries.EntryWrite(item["id"], deserialize(serializers.EntryRequestSerializer, item))
    except ApiError as error:
        return error


class ProjectListView(ApiView):
    @describe_operation("listProjects", response=serializers.ProjectListSerializer)
    def get(self, request: Request) -> Response:
        project_list = selectors.list_projects(user_id=get_user_id(request))
        return Response(serialize(serializers.ProjectListSerializer, project_list))


class ProjectView(ApiView):
    @describe_operation(
        "putProject",
        request=serializers.ProjectRequestSerializer,
        response=serializers.ProjectSerializer,
        errors=[
            ErrorCode.NO_ACCESS,
            ErrorCode.PROJECT_LIMIT,
            ErrorCode.PROJECT_CONFLICT,
            ErrorCode.PROJECT_DELETED,
        ],
    )
    def put(self, request: Request, project_id: UUID) -> Response:
        values = deserialize(serializers.ProjectRequestSerializer, request.data)
        project = projects.upsert_project(
            user_id=get_user_id(request), project_id=project_id, values=values
        )
        return Response(serialize(serializers.ProjectSerializer, project))

    @describe_operation("deleteProject", errors=[ErrorCode.NO_ACCESS])
    def delete(self, request: Request, project_id: UUID) -> Response:
        projects.delete_project(user_id=get_user_id(request), project_id=project_id)
        return Response(status=204)
