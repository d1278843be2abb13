from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.views import get_user, validate_data
from jobs.models import Transcript
from jobs.serializers import SearchQuerySerializer, SearchResultsSerializer, TranscriptSerializer
from jobs.services.search import search_jobs
from jobs.services.transcripts import load_segments
from sync.services import get_record


class TranscriptView(APIView):
    @extend_schema("getTranscript", responses=TranscriptSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        (transcript,) = load_segments([get_record(Transcript, get_user(request).id, id)])
        return Response(TranscriptSerializer(transcript).data)


class SearchView(APIView):
    @extend_schema(
        "searchJobs", parameters=[SearchQuerySerializer], responses=SearchResultsSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_data(SearchQuerySerializer, request.query_params)["query"]
        results = search_jobs(get_user(request).id, query)
        return Response(SearchResultsSerializer({"results": results}).data)
