from sqlalchemy import func, select
from sqlalchemy.orm import Session

from apto.errors import ApiError, ErrorCode
from apto.news.models import NewsEpisode, NewsProgram
from apto.news.schemas import EpisodePage, EpisodeResponse, ProgramResponse

PAGE_SIZE = 30


def list_programs(session: Session) -> list[ProgramResponse]:
    statement = select(NewsProgram, func.count()).join(NewsEpisode).group_by(NewsProgram.id).order_by(NewsProgram.id)
    return [
        ProgramResponse(id=program.id, title=program.title, episode_count=episode_count)
        for program, episode_count in session.execute(statement)
    ]


def list_episodes(session: Session, *, program_id: str, offset: int) -> EpisodePage:
    if session.get(NewsProgram, program_id) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"program {program_id!r} does not exist")
    episodes = session.scalars(
        select(NewsEpisode)
        .where(NewsEpisode.program_id == program_id)
        .order_by(NewsEpisode.published_at.desc(), NewsEpisode.id.desc())
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    return EpisodePage(
        episodes=[EpisodeResponse.model_validate(episode) for episode in episodes[:PAGE_SIZE]],
        next_offset=offset + PAGE_SIZE if len(episodes) > PAGE_SIZE else None,
    )
