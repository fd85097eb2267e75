"""One loopback HTTP server for the model, the news feeds, and the routes of the preview's control panel."""

from fastapi import FastAPI

from dev.stand_ins import news_feed
from dev.stand_ins.mail_sink import MailSink, ReceivedMail
from dev.stand_ins.model import ModelBehaviour, StandInModel


def create_stand_in_app(model: StandInModel, mail_sink: MailSink) -> FastAPI:
    app = FastAPI()
    app.include_router(news_feed.router)
    app.post("/v1/chat/completions")(model.complete_chat)

    @app.put("/model-behaviour", status_code=204)
    async def set_model_behaviour(behaviour: ModelBehaviour) -> None:
        model.behaviour = behaviour

    @app.get("/mail")
    async def list_mail() -> list[ReceivedMail]:
        return mail_sink.messages[::-1]

    return app
