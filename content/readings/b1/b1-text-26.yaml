id: b1-text-26
level: B1
type: email
topic: housing
titleEs: El jueves llueve, sube a barrer la azotea
titleZh: 星期四會下雨，快上去掃屋頂
paragraphs:
  - - es: "Hola, Bruno:"
      zh: 布魯諾，你好：
  - - es: Perdona que te escriba con tanta prisa, pero acaban de decir en la radio que el jueves lloverá en Lanzarote.
      zh: 抱歉這麼急著寫信給你，廣播剛剛說星期四蘭薩羅特島會下雨。
    - es: A ti, que eres de Santander, no te parecerá una gran noticia, pero aquí llevamos siete meses sin ver una gota.
      zh: 你是桑坦德人，大概不覺得這是什麼大新聞，可是我們這裡已經七個月沒見到一滴雨了。
  - - es: Cuando te alquilé la casa, olvidé explicarte qué hay bajo la tapa de madera del patio.
      zh: 把房子租給你的時候，我忘了告訴你院子裡那塊木蓋底下是什麼。
    - es: Es el aljibe, un depósito que construyó mi abuelo cuando en el pueblo nadie tenía grifos.
      zh: 那是蓄水池，是我爺爺在村裡還沒有人有水龍頭的年代建的。
    - es: Toda la lluvia que cae en la azotea baja hasta allí por un tubo.
      zh: 落在屋頂平台上的雨水，全都會順著一根管子流到那裡。
    - es: Antes la familia bebía de esa agua; ahora solo se usa para regar, pero sin ella el limonero no aguanta el verano.
      zh: 以前全家都喝那裡的水；現在只拿來澆花木，不過少了它，檸檬樹就撐不過夏天。
  - - es: Como estoy en Tenerife cuidando a mi nieta, necesito que lo prepares todo tú.
      zh: 因為我正在特內里費島照顧孫女，得請你把一切準備好。
    - es: En primer lugar, quita de la azotea la tabla de surf y barre bien el suelo.
      zh: 首先，把衝浪板從屋頂搬走，再把地掃乾淨。
    - es: No lo friegues con jabón, por favor.
      zh: 拜託不要用肥皂刷地。
    - es: El inquilino anterior lo hizo con la mejor intención y tuvimos espuma en el jardín hasta mayo.
      zh: 上一個房客出於好意這麼做了，結果我們的花園一直到五月都還在冒泡泡。
    - es: Cuando empiece a llover, espera diez minutos, porque la primera agua siempre baja con polvo y es mejor que se vaya a la calle.
      zh: 開始下雨以後先等十分鐘，因為最先流下來的水總是帶著灰塵，最好讓它流到街上。
    - es: Después, saca la piedra negra que cierra la entrada del aljibe.
      zh: 然後，把堵住蓄水池進水口的那顆黑石頭拿開。
  - - es: Por último, no te asustes si ves a los vecinos en mitad de la calle, sin paraguas y mirando al cielo.
      zh: 最後，要是看到鄰居站在路中央，不撐傘、望著天空，可別嚇到。
    - es: Sal tú también y mójate un poco con ellos.
      zh: 你也出去跟他們一起淋點雨吧。
    - es: Me dijiste que todavía no conocías a nadie, y no vas a tener una ocasión mejor en todo el año.
      zh: 你跟我說過你還誰都不認識，一整年不會有比這更好的機會了。
  - - es: Un abrazo,
      zh: 祝好
    - es: Nieves
      zh: 妮耶維絲
explanation: 房東 Nieves 寫信請房客 Bruno 在下雨前做好集水的準備。加那利群島的蘭薩羅特島雨量極少，傳統民宅都靠平屋頂收集雨水；Bruno 的家鄉桑坦德則位在多雨的北部。閱讀時可以跟著 en primer lugar、después、por último 整理出她交代的事。
learningPoints:
  - "**azotea** 是可以走上去的平屋頂；鋪瓦的斜屋頂叫 **tejado**。"
  - "**aljibe** 是儲存雨水的蓄水池，這個字來自阿拉伯語。遇到生字先別急，逗號後面常常就是解釋。"
  - "**inquilino** 是「房客」；**alquilar** 可以指「出租」或「承租」，te alquilé la casa 在這裡是「我把房子租給你」。"
  - "**barrer** 是用掃把掃，**fregar** 是用水刷洗或拖地。"
grammarNotes:
  - grammarId: duration-llevar
    note: 「**llevamos** siete meses **sin ver** una gota」：llevar 加一段時間，再接 sin 和原形動詞，表示「已經多久沒有……」。
  - grammarId: temporal-cuando-subjunctive
    note: 「Cuando **empiece** a llover, espera diez minutos」：雨還沒下，cuando 指未來，所以用虛擬式。
  - grammarId: imperative-negative
    note: 「No lo **friegues**」「no te **asustes**」：否定命令用虛擬式現在式的形式，代名詞放在動詞前面。
questions:
  - id: b1-text-26-q1
    prompt: ¿Para qué sirve actualmente el agua del aljibe?
    answer: Para mantener vivas las plantas.
    distractors:
      - Para dar de beber a la familia.
      - Para limpiar el suelo de la azotea.
    evidence: ahora solo se usa para regar
    explanation: 現在這些水只用來澆灌，檸檬樹靠它度過夏天；給家人喝是以前的事，屋頂則是收集雨水的地方，信中沒說要用池水清洗。
  - id: b1-text-26-q2
    prompt: ¿Por qué no debe Bruno sacar la piedra enseguida?
    answer: Porque al principio el agua llega sucia.
    distractors:
      - Porque el depósito todavía está muy lleno.
      - Porque aún queda jabón dentro del tubo.
    evidence: la primera agua siempre baja con polvo
    explanation: 最先流下來的雨水帶著灰塵，所以要等十分鐘；信裡沒說蓄水池是滿的，肥皂是上一個房客鬧的笑話，不是這次要等的原因。
  - id: b1-text-26-q3
    prompt: ¿Qué le aconseja Nieves a Bruno al final del correo?
    answer: Que aproveche la lluvia para hacer amigos.
    distractors:
      - Que les preste un paraguas a los vecinos.
      - Que se quede en casa hasta que deje de llover.
    evidence: Me dijiste que todavía no conocías a nadie, y no vas a tener una ocasión mejor en todo el año.
    explanation: 她要 Bruno 出門和鄰居一起淋雨，趁機認識大家，而不是待在家裡；鄰居不撐傘是因為想淋雨，她沒有要他借傘給別人。
