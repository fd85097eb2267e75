"""A chat completions server with canned replies, which fails or stalls on demand."""

import asyncio
import json
from collections import deque
from typing import Any, Literal

from fastapi import HTTPException
from pydantic import BaseModel

from dev.stand_ins.canned_replies import build_reply


class ModelBehaviour(BaseModel):
    outcome: Literal["reply", "unavailable", "invalid", "truncated"] = "reply"
    delay_seconds: float = 0
    reply_overrides: dict[str, Any] = {}
    # A request whose data does not contain this text gets the default behaviour.
    trigger_text: str = ""


class StandInModel:
    def __init__(self) -> None:
        self.behaviour = ModelBehaviour()
        self.requests: deque[dict[str, Any]] = deque(maxlen=100)

    async def complete_chat(self, body: dict[str, Any]) -> dict[str, Any]:
        self.requests.append(body)
        data_json = body["messages"][-1]["content"]
        behaviour = self.behaviour if self.behaviour.trigger_text in data_json else ModelBehaviour()
        await asyncio.sleep(behaviour.delay_seconds)
        if behaviour.outcome == "unavailable":
            raise HTTPException(503, "the stand-in model is set to fail")
        reply = build_reply(body["response_format"]["json_schema"]["name"], json.loads(data_json))
        content = "{}" if behaviour.outcome == "invalid" else json.dumps(reply | behaviour.reply_overrides)
        finish_reason = "length" if behaviour.outcome == "truncated" else "stop"
        return {"choices": [{"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}]}
