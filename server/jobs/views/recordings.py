from pathlib import Path
from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session_id
from config.files import create_file_response
from config.parsers import MEGABYTE, LimitedMultiPartParser
from config.views import get_user, validate_data
from jobs import storage
from jobs.models import Job
from jobs.serializers import (
    AudioUrlSerializer,
    RecordingReceiptSerializer,
    RecordingUploadSerializer,
)
from jobs.services import audio_tokens
from jobs.services.recordings import store_recording
from sync.services import get_record_for_write

AUDIO_CONTENT_TYPE = "audio/mp4"


class RecordingParser(LimitedMultiPartParser):
    max_size_bytes = 200 * MEGABYTE
    too_large_message = "This recording is too large. The limit is 200 MB."


class RecordingView(APIView):
    parser_classes = [RecordingParser]

    @extend_schema(
        "uploadRecording", request=RecordingUploadSerializer, responses=RecordingReceiptSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_data(RecordingUploadSerializer, request.data)
        with values["file"] as file:
            upload_path = Path(file.temporary_file_path())
            recording = store_recording(
                get_user(request).id, id, values["recording_id"], upload_path
            )
        return Response(RecordingReceiptSerializer(recording).data)


class AudioUrlView(APIView):
    @extend_schema("createAudioUrl", request=None, responses=AudioUrlSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        job = get_record_for_write(Job, get_user(request).id, id)
        recording = audio_tokens.get_recording(job.user_id, job.id)
        audio_url = audio_tokens.create_audio_url(recording, get_session_id(request))
        return Response(AudioUrlSerializer(audio_url).data)


class AudioView(APIView):
    # The handler requires one of the two tokens.
    permission_classes = [AllowAny]

    @extend_schema(
        "getAudio",
        parameters=[OpenApiParameter("token", description="From createAudioUrl.")],
        responses={(status, AUDIO_CONTENT_TYPE): OpenApiTypes.BINARY for status in (200, 206)},
    )
    def get(self, request: Request, id: UUID) -> StreamingHttpResponse:
        """Takes an access token or an audio token, and supports one byte range."""
        if token := request.query_params.get("token"):
            recording = audio_tokens.get_recording_for_token(token, id)
        else:
            recording = audio_tokens.get_recording(get_user(request).id, id)
        path = storage.get_path(recording.remote_key)
        return create_file_response(path, AUDIO_CONTENT_TYPE, request.headers.get("Range"))
