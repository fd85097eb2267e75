"""The stand-in model's replies. They echo the request, and every text is marked as a sample."""

import json
import re
from collections.abc import Callable
from pathlib import Path
from typing import Any

Json = dict[str, Any]
Texts = dict[str, str]

TEXTS_BY_LANGUAGE: dict[str, Texts] = json.loads(Path(__file__).with_name("canned_texts.json").read_bytes())

DIALOGUE_LINES = [
    "Hola, Pablo. ¿Quieres ir al cine el sábado?",
    "El sábado trabajo, pero el domingo estoy libre.",
    "Vale. Hay una película a las seis de la tarde.",
    "Perfecto. ¿Vamos en metro?",
    "Mejor a pie, porque el cine está muy cerca.",
]
# The prompt, the options, the answer index, and the index of the line with the evidence.
DIALOGUE_QUESTIONS = [
    ("¿Qué día van al cine?", ["El viernes.", "El sábado.", "El domingo."], 2, 1),
    ("¿Cuándo es la película?", ["Por la tarde.", "Por la mañana.", "Por la noche."], 0, 2),
    ("¿Cómo van al cine?", ["En metro.", "Andando.", "En autobús."], 1, 4),
]


def find_corrections(learner_text: str, texts: Texts) -> list[Json]:
    """The stand-in recognizes one error, "yo gusto"."""
    match = re.search(r"yo gusto([^.,]{0,100})", learner_text, re.IGNORECASE)
    if match is None:
        return []
    return [
        {"original": match[0], "corrected": f"Me gusta{match[1]}", "reason": texts["reason"], "grammar_id": "gustar"}
    ]


def list_learner_texts(data: Json) -> list[str]:
    return [turn["text"] for turn in data["turns"] if turn["role"] == "learner"]


def build_explanation(data: Json, texts: Texts) -> Json:
    lesson = data["lesson"]
    return {
        "is_on_topic": True,
        "explanation": texts["explanation"].format(title=lesson["titleEs"]),
        "examples": [{"spanish": example["es"], "translation": example["zh"]} for example in lesson["examples"][:2]],
    }


def build_pronunciation_feedback(data: Json, texts: Texts) -> Json:
    return {"comment": texts["pronunciation"].format(transcript=data["transcript"], target=data["target"])}


def build_dialogue(_data: Json, texts: Texts) -> Json:
    speakers = [{"speaker": "Marta", "voice": "female"}, {"speaker": "Pablo", "voice": "male"}]
    return {
        "title": "Muestra: un plan para el domingo",
        "lines": [
            {**speakers[index % 2], "spanish": line, "translation": texts["translation"].format(text=line)}
            for index, line in enumerate(DIALOGUE_LINES)
        ],
        "questions": [
            {
                "prompt": prompt,
                "options": options,
                "answer_index": answer_index,
                "explanation": texts["evidence"].format(text=DIALOGUE_LINES[line_index]),
            }
            for prompt, options, answer_index, line_index in DIALOGUE_QUESTIONS
        ],
    }


def build_examiner_turn(data: Json, texts: Texts) -> Json:
    learner_texts = list_learner_texts(data)
    remaining_questions = data["card"]["examinerQuestions"][len(learner_texts) :]
    spanish = remaining_questions[0] if remaining_questions else "Muchas gracias. Hemos terminado."
    return {
        "spanish": spanish,
        "translation": texts["translation"].format(text=spanish),
        "corrections": find_corrections(learner_texts[-1], texts) if learner_texts else [],
        "is_finished": not remaining_questions,
    }


def build_assessment(learner_text: str, criteria: list[str], texts: Texts) -> Json:
    word_count = len(learner_text.split())
    evidence = texts["evidence"].format(text=learner_text[:60])
    return {
        "summary": texts["summary"].format(word_count=word_count),
        "ratings": [
            {"criterion": criterion, "band": 2 if word_count >= 10 else 1, "evidence": evidence}
            for criterion in criteria
        ],
        "corrections": find_corrections(learner_text, texts),
    }


def build_conversation_report(data: Json, texts: Texts) -> Json:
    return build_assessment(". ".join(list_learner_texts(data)), data["criteria"], texts)


def build_writing_assessment(data: Json, texts: Texts) -> Json:
    return build_assessment(data["text"], data["criteria"], texts) | {"improved_text": data["task"]["modelAnswer"]}


REPLY_BUILDERS: dict[str, Callable[[Json, Texts], Json]] = {
    "Explanation": build_explanation,
    "PronunciationFeedback": build_pronunciation_feedback,
    "Dialogue": build_dialogue,
    "ExaminerTurn": build_examiner_turn,
    "Assessment": build_conversation_report,
    "WritingAssessment": build_writing_assessment,
}


def build_reply(schema_name: str, data: Json) -> Json:
    return REPLY_BUILDERS[schema_name](data, TEXTS_BY_LANGUAGE[data["explanation_language"]])
