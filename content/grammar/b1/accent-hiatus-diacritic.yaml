id: accent-hiatus-diacritic
level: B1
position: 103
category: orthography
titleZh: 母音分讀與辨義的重音符號
titleEs: "Tilde en hiatos y tilde diacrítica: día, tú/tu, sé/se"
patterns:
  - 強母音 + **重讀的弱母音**（país）
  - "**重讀的弱母音** + 強母音（día）"
points:
  - 強母音（`a`、`e`、`o`）和不重讀的弱母音（`i`、`u`）相鄰時，合成一個音節，稱為雙母音：radio 唸成 `ra-dio`。如果重音落在弱母音上，兩個母音就分屬不同音節，稱為母音分讀：**día** 唸成 `dí-a`。
  - 這種重讀的 `i`、`u` 一律加重音符號，不受基本規則限制：**país**、**frío**、**oír**、**continúa**。中間隔著不發音的 `h` 也一樣：**prohíbe**。
  - 兩個強母音相鄰時本來就分屬兩個音節，照基本規則處理即可：museo 不加重音符號，**león** 和 **aéreo** 要加。
  - 單音節的字原則上不加重音符號：fue、dio、vio、ti。只有少數幾個字要靠它和拼法相同的字區別，加符號的是在句中重讀的那一個：**Tú** vienes con **tu** hermano。
  - 疑問詞和感嘆詞也用重音符號來和連接詞、關係詞區別：**qué** 與 que、**cómo** 與 como、**cuándo** 與 cuando、**dónde** 與 donde。
table:
  columns: [有符號, 意思, 無符號, 意思]
  rows:
    - ["**tú**", 你, tu, 你的]
    - ["**él**", 他, el, 定冠詞]
    - ["**mí**", 我（介系詞後）, mi, 我的]
    - ["**sí**", 是的, si, 如果]
    - ["**sé**", 我知道；ser 的命令式, se, 代名詞]
    - ["**té**", 茶, te, 代名詞]
    - ["**dé**", dar 的 usted 命令式, de, 介系詞]
    - ["**más**", 更, mas, 但是（書面語）]
examples:
  - es: Mi **tía** **María** trabaja en una **panadería**.
    zh: 我的瑪麗亞阿姨在麵包店工作。
  - es: "**Raúl** **todavía** no conoce nuestro **país**."
    zh: 勞爾還沒來過我們國家。
  - es: ¿**Tú** también vas a venir con **tu** pareja?
    zh: 你也會帶另一半來嗎？
  - es: "**Sé** que Pablo **se** levanta muy temprano."
    zh: 我知道巴布羅都很早起床。
  - es: ¿**Te** apetece un **té** con limón?
    zh: 你想來杯檸檬茶嗎？
  - es: Para **mí**, **mi** familia es más importante que el trabajo.
    zh: 對我來說，家人比工作重要。
mistake:
  incorrect: A mi me gusta la fotografía.
  correct: A mí me gusta la fotografía.
  explanation: 重音符號是拼字的一部分，漏掉就可能變成另一個字。mi 是「我的」，後面要接名詞；介系詞後面的「我」要寫成 **mí**。ti 沒有需要區別的字，所以永遠不加。
exercises:
  - id: accent-hiatus-diacritic-1
    type: choice
    prompt: ¿Me dejas ___ diccionario un momento?
    translation: 你的字典可以借我一下嗎？
    answer: tu
    distractors: [tú, ti]
    explanation: 名詞前面的「你的」是沒有重音符號的 **tu**；tú 是主詞「你」，ti 只用在介系詞後面。
  - id: accent-hiatus-diacritic-2
    type: choice
    prompt: Le he preguntado a Luis y ___.
    translation: 我問過路易斯了，他說好。
    answer: él dice que sí
    distractors: [el dice que sí, él dice que si]
    explanation: 「他」是 **él**，表示肯定的是 **sí**，兩個都要加重音符號；el 是定冠詞，si 是「如果」。
  - id: accent-hiatus-diacritic-3
    type: choice
    prompt: 哪一個字的最後兩個母音分屬不同的音節？
    answer: policía
    distractors: [farmacia, historia]
    explanation: "**policía** 的重音落在弱母音上，唸成 `po-li-cí-a`；farmacia 和 historia 的 `i` 不重讀，和 `a` 合成一個音節。"
  - id: accent-hiatus-diacritic-4
    type: choice
    prompt: 哪一個字的重音符號表示相鄰的兩個母音要分開唸？
    answer: maíz
    distractors: [adiós, después]
    explanation: "**maíz** 的符號在弱母音上，唸成 `ma-íz`。adiós 和 después 的符號在強母音上，雙母音沒有拆開；它們加符號，是因為重音在最後一個音節，又以 -s 結尾。"
  - id: accent-hiatus-diacritic-5
    type: cloze
    prompt: Yo no ___ conducir, por eso voy siempre en metro.
    hint: saber
    translation: 我不會開車，所以都搭捷運。
    answers: [sé]
    explanation: saber 的第一人稱 **sé** 要加重音符號，才能和代名詞 se 區別。
  - id: accent-hiatus-diacritic-6
    type: cloze
    prompt: La ensalada es para ti y la sopa es para ___.
    hint: 我
    translation: 沙拉是給你的，湯是給我的。
    answers: [mí]
    explanation: 介系詞後面的「我」是 **mí**，加重音符號來和所有格 mi 區別；ti 則不需要。
  - id: accent-hiatus-diacritic-7
    type: cloze
    prompt: Ayer envié las invitaciones y hoy ___ el programa.
    hint: enviar，yo 的現在式
    translation: 昨天我寄了邀請函，今天要寄節目表。
    answers: [envío]
    explanation: "**envío** 的重音落在弱母音 `i` 上，和後面的 `o` 分開唸成 `en-ví-o`，所以一定要加重音符號。"
  - id: accent-hiatus-diacritic-8
    type: order
    translation: 我知道他叫勞爾。
    answers:
      - Sé que se llama Raúl.
    explanation: 有重音符號的 **sé** 是「我知道」，放在句首；沒有符號的 **se** 是 llamarse 的代名詞，放在 llama 前面。
