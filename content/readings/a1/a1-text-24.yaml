id: a1-text-24
level: A1
type: email
topic: character
titleEs: Pequeño diccionario para entender a mi padre
titleZh: 聽懂我爸的小辭典
paragraphs:
  - - es: "Hola, Esther:"
      zh: 艾絲特，你好：
  - - es: ¡Por fin vienes a Palma!
      zh: 你終於要來帕爾馬了！
    - es: El viernes trabajo hasta las ocho y no puedo ir al aeropuerto, pero va mi padre.
      zh: 星期五我要上班到八點，沒辦法去機場，不過我爸會去。
  - - es: Es un hombre serio y habla muy poco.
      zh: 他這個人很嚴肅，話非常少。
    - es: No es antipático, solo es tímido.
      zh: 他不是不友善，只是害羞。
    - es: Aquí tienes un pequeño diccionario.
      zh: 這裡給你一份小辭典。
    - es: «¿Tienes hambre?» significa «bienvenida a la familia».
      zh: 「你餓不餓？」的意思是「歡迎你，把這裡當自己家」。
    - es: «No está mal» significa «me gusta mucho».
      zh: 「還可以」的意思是「我很喜歡」。
    - es: Y «bueno, bueno» significa «no».
      zh: 而「好啦，好啦」的意思是「不要」。
  - - es: "También es muy generoso: ya hay tres ensaimadas en la cocina, y todas son para ti."
      zh: 他也很大方：廚房裡已經擺了三個螺旋甜麵包，全都是給你的。
    - es: Tú eres alegre y hablas mucho, y a él le gusta escuchar.
      zh: 你個性開朗又愛說話，而他喜歡聽人說話。
    - es: Creo que podéis ser buenos amigos.
      zh: 我覺得你們可以成為好朋友。
  - - es: Un beso,
      zh: 親一個
    - es: Marta
      zh: 瑪塔
explanation: Marta 不能親自接機，於是先寫信向朋友介紹沉默寡言的爸爸，還把他的口頭禪「翻譯」出來。注意，這些是爸爸個人的用法，不是字典上的意思。ensaimada 是馬約卡島的名產，一種撒上糖粉的螺旋形甜麵包；帕爾馬就是島上最大的城市。
learningPoints:
  - 描述個性的形容詞：**serio**（嚴肅）、**tímido**（害羞）、**generoso**（大方）、**alegre**（開朗）。
  - "**antipático**（不友善）的相反詞是 **simpático**（親切）。"
  - "**significa** 是「意思是」；遇到生字可以問 **¿Qué significa?**"
  - "**Aquí tienes** 是把東西交給對方時說的「這個給你」。"
grammarNotes:
  - grammarId: ser-with-adjectives
    note: 「No **es** antipático, solo **es** tímido」、「Tú **eres** alegre」：中文說「他很害羞」不用動詞，西班牙文描述個性卻不能少了 ser。
  - grammarId: muy-vs-mucho
    note: 「es **muy** generoso」、「hablas **mucho**」：muy 放在形容詞或副詞前面，mucho 放在動詞後面。
questions:
  - id: a1-text-24-q1
    prompt: ¿Por qué no va Marta al aeropuerto?
    answer: Porque está en el trabajo.
    distractors:
      - Porque está fuera de Palma.
      - Porque prepara la cena.
    evidence: El viernes trabajo hasta las ocho y no puedo ir al aeropuerto
    explanation: Marta 星期五要上班到八點，所以不能去接機。信裡沒說她不在帕爾馬，也沒說她要做晚餐。
  - id: a1-text-24-q2
    prompt: El padre de Marta ve una película y dice «no está mal». ¿Qué piensa?
    answer: Que es muy buena.
    distractors:
      - Que es muy aburrida.
      - Que es un poco mala.
    evidence: «No está mal» significa «me gusta mucho».
    explanation: 依照 Marta 的小辭典，爸爸說「還可以」就代表他很喜歡，所以他覺得電影很好看，而不是無聊或有點差。
  - id: a1-text-24-q3
    prompt: ¿Cómo es Esther?
    answer: Es habladora.
    distractors:
      - Es antipática.
      - Es tímida.
    evidence: Tú eres alegre y hablas mucho
    explanation: 信中的 tú 是 Esther，她話很多，也就是 habladora。害羞的是爸爸；信裡沒有說任何人不友善。
