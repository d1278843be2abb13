"""The transcript format shared by the recognizer, the drafters and the commands."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelCaseModel(BaseModel):
    """An immutable model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True
    )


class Segment(CamelCaseModel):
    start_sec: float
    end_sec: float
    speaker: str | None = None
    text: str


class Transcript(CamelCaseModel):
    language: str = "en"
    segments: list[Segment]
