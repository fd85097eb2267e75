"""Types that several API areas share."""

from typing import Annotated, Literal

from pydantic import StringConstraints

Level = Literal["A1", "A2", "B1", "B2"]
UiLanguage = Literal["zh-Hant", "zh-Hans", "ja", "en"]
Identifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9:._-]{1,100}$")]
