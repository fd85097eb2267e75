id: a1-text-14
level: A1
type: notice
topic: nature
titleEs: No hay excursión por buen tiempo
titleZh: 因天氣晴朗，健行取消
paragraphs:
  - - es: Club Amigos de la Lluvia, Bilbao
      zh: 畢爾包「雨之友」俱樂部
  - - es: "Tenemos una mala noticia: esta semana hace sol y no hay ni una nube en el cielo."
      zh: 有個壞消息：這個星期都是晴天，天上連一朵雲也沒有。
    - es: Por eso, el domingo 12 no vamos al bosque.
      spoken: Por eso, el domingo doce no vamos al bosque.
      zh: 因此，12 日星期日我們不去森林了。
    - es: Nuestras excursiones son para ver ranas y salamandras, y estos animales necesitan agua.
      zh: 我們健行是為了觀察青蛙和蠑螈，而這些動物需要水。
    - es: Con este calor, pasan todo el día debajo de las piedras.
      zh: 天氣這麼熱，牠們整天都會躲在石頭底下。
  - - es: La nueva fecha es el domingo 26 de octubre.
      spoken: La nueva fecha es el domingo veintiséis de octubre.
      zh: 活動改到 10 月 26 日星期日。
    - es: "Para ese día esperamos un tiempo perfecto: cielo gris, catorce grados y mucha lluvia."
      zh: 那天可望有完美的天氣：天空灰濛濛，氣溫十四度，雨下個不停。
    - es: Salimos a las ocho de la puerta del club con Elena, nuestra bióloga.
      zh: 我們八點從俱樂部門口出發，由我們的生物學家艾蓮娜帶隊。
  - - es: Tenemos paraguas y bocadillos para todos; vosotros solo necesitáis unas buenas botas.
      zh: 我們會替大家準備雨傘和潛艇堡，你們只需要一雙好靴子。
    - es: Podéis hacer fotos, pero no podéis tocar los animales ni coger plantas.
      zh: 可以拍照，但是不可以觸摸動物，也不可以採摘植物。
  - - es: Héctor, presidente del club
      zh: 俱樂部會長 艾克托
explanation: 這是自然觀察社團的活動改期公告：別人怕下雨，他們卻怕出太陽。畢爾包位於西班牙北部，氣候潮濕多雨、山林青翠，和一般人印象中乾熱的西班牙很不一樣。讀改期公告時，要分清楚原訂日期和新日期，並找出要自備的東西。
learningPoints:
  - 說天氣常用 **hace**，如 **hace sol**（出太陽）、**hace calor**（天氣熱）。
  - "**tiempo** 可以指「時間」，也可以指「天氣」；**buen tiempo** 是好天氣，**mal tiempo** 是壞天氣。"
  - "**ni un**、**ni una** 用來加強否定，如 **no hay ni una nube**（連一朵雲也沒有）。"
  - "**excursión** 是短程的郊遊或健行；「拍照」在西班牙常說 **hacer fotos**。"
grammarNotes:
  - grammarId: purpose-para-infinitive
    note: 「Nuestras excursiones son **para ver** ranas y salamandras」：para 加原形動詞說明目的。
  - grammarId: subject-pronouns
    note: 「Tenemos paraguas y bocadillos para todos; **vosotros** solo necesitáis unas buenas botas」：主詞代名詞通常省略，這裡說出 vosotros，是為了和主辦單位做對比。
  - grammarId: querer-poder-infinitive
    note: 「**Podéis hacer** fotos, pero **no podéis tocar** los animales」：poder 加原形動詞表示允許，加上 no 就是禁止。
questions:
  - id: a1-text-14-q1
    prompt: ¿Por qué cambia el club la fecha de la excursión?
    answer: Porque con sol los animales no salen.
    distractors:
      - Porque en el bosque hay mucha agua.
      - Porque ese día la bióloga no puede ir.
    evidence: Con este calor, pasan todo el día debajo de las piedras.
    explanation: 天氣晴朗炎熱，青蛙和蠑螈都躲在石頭下，去了也看不到。問題是缺水，不是水太多；公告也沒說 Elena 不能去。
  - id: a1-text-14-q2
    prompt: ¿Cómo es un día perfecto para este club?
    answer: Hay nubes y llueve.
    distractors:
      - Hace sol y calor.
      - Hace viento y nieva.
    evidence: cielo gris, catorce grados y mucha lluvia
    explanation: 他們心中的完美天氣是天空灰暗、雨下得多。晴朗炎熱正是取消活動的原因；文中沒有提到風或雪。
  - id: a1-text-14-q3
    prompt: ¿Qué necesitan llevar de casa las personas que van a la excursión?
    answer: Zapatos para el campo.
    distractors:
      - Comida para el camino.
      - Bolsas para las plantas.
    evidence: vosotros solo necesitáis unas buenas botas
    explanation: 參加的人只需要 botas（靴子），也就是適合野外的鞋。食物由俱樂部準備；植物不能採，所以用不到袋子。
