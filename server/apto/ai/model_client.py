"""A client for any server that speaks the chat completions protocol."""

import asyncio
import json
import logging
from functools import cache
from typing import Any, Literal, TypeVar

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from apto.errors import ApiError, ErrorCode
from apto.settings import Settings

logger = logging.getLogger(__name__)

Reply = TypeVar("Reply", bound=BaseModel)

MAX_CONNECTION_COUNT = 500
MAX_REPLY_TOKEN_COUNT = 3000


class Completion(BaseModel):
    """A refusal has no content, and any finish_reason but "stop" means that the content is incomplete."""

    content: str = Field(validation_alias=AliasPath("choices", 0, "message", "content"))
    finish_reason: Literal["stop"] = Field(validation_alias=AliasPath("choices", 0, "finish_reason"))


def inline_references(node: Any, definitions: dict[str, Any]) -> Any:
    if isinstance(node, list):
        return [inline_references(child, definitions) for child in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return inline_references(definitions[node["$ref"].removeprefix("#/$defs/")], definitions)
    return {key: inline_references(child, definitions) for key, child in node.items() if key != "$defs"}


@cache
def build_flat_schema(reply_type: type[BaseModel]) -> Any:
    """Return a JSON schema without $ref, which some model servers do not support when nested."""
    schema = reply_type.model_json_schema()
    return inline_references(schema, schema.get("$defs", {}))


def create_model_http_client(settings: Settings) -> httpx.AsyncClient:
    return httpx.AsyncClient(
        base_url=settings.model_base_url,
        headers={"Authorization": f"Bearer {settings.model_api_key.get_secret_value()}"},
        limits=httpx.Limits(max_connections=MAX_CONNECTION_COUNT, max_keepalive_connections=20),
        # httpx's timeout applies to each read. generate_reply sets a deadline for the whole call.
        timeout=None,
    )


class ModelClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def generate_reply(self, reply_type: type[Reply], *, instructions: str, data: dict[str, Any]) -> Reply:
        """Send data as JSON, apart from instructions. Raise MODEL_UNAVAILABLE unless a valid reply arrives."""
        schema = build_flat_schema(reply_type)
        body = {
            "model": self._settings.model_name,
            "max_tokens": MAX_REPLY_TOKEN_COUNT,
            "messages": [
                # Some servers enforce response_format without showing it to the model.
                {
                    "role": "system",
                    "content": f"{instructions}\n\nReply with JSON in this schema: {json.dumps(schema)}",
                },
                {"role": "user", "content": json.dumps(data, ensure_ascii=False)},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": reply_type.__name__, "strict": True, "schema": schema},
            },
        }
        try:
            async with asyncio.timeout(self._settings.model_timeout_seconds):
                response = await self._http_client.post("/chat/completions", json=body)
            completion = Completion.model_validate_json(response.raise_for_status().content)
            return reply_type.model_validate_json(completion.content)
        except (httpx.HTTPError, TimeoutError) as error:
            logger.warning("The model request failed: %r", error)
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE, "the model request failed or timed out") from error
        except ValidationError as error:
            logger.warning("The model reply is invalid: %s", error.errors(include_input=False, include_url=False))
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE, "the model reply does not match its schema") from error
