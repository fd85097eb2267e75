id: b2-oral-3-4
level: B2
taskNumber: 3
titleEs: La mejor forma de aprender un idioma
titleZh: 討論問卷：學外語最好的方法
instructions:
  es: El gráfico muestra los resultados de una encuesta ficticia realizada entre estudiantes de idiomas en España. Diga qué habría contestado usted y compare su respuesta con los datos. Converse con el examinador durante tres o cuatro minutos, sin preparación previa.
  zh: 圖表是一份虛構問卷的結果，調查對象是西班牙的外語學習者。請說說你會怎麼回答，並和調查數據比較。這一題沒有準備時間，請直接和考官對談三到四分鐘。
prompts:
  - es: Según su experiencia, ¿qué opción es la más eficaz?
    zh: 根據你的經驗，哪個選項最有效？
  - es: ¿Está de acuerdo con la mayoría de los encuestados? ¿Por qué?
    zh: 你同意多數受訪者的看法嗎？為什麼？
  - es: ¿Hay algún método que merezca un porcentaje más alto?
    zh: 有沒有哪種方法應該得到更高的比例？
  - es: ¿Qué contestarían los estudiantes de su país?
    zh: 你們國家的學生會怎麼回答？
chart:
  title: ¿Cuál es la forma más eficaz de aprender un idioma?
  bars:
    - { label: Vivir en el extranjero, percent: 52 }
    - { label: Conversar con nativos, percent: 20 }
    - { label: Ver series y películas, percent: 13 }
    - { label: Ir a clase, percent: 10 }
    - { label: Estudiar por mi cuenta, percent: 5 }
examinerRole: Eres el examinador. Mantienes una conversación informal sobre la encuesta del aprendizaje de idiomas, de usted y con una pregunta cada vez. Primero preguntas al candidato qué habría respondido; luego le pides que interprete los porcentajes y que los compare con su propia experiencia como estudiante de español.
examinerQuestions:
  - Usted ha aprendido español. ¿Qué opción habría marcado y por qué?
  - Más de la mitad elige vivir en el extranjero. ¿Cree que basta con eso para dominar una lengua?
  - Solo uno de cada diez prefiere ir a clase. ¿Cómo interpreta este dato?
  - ¿Cambiarían los resultados si la encuesta se hiciera en su país?
  - Con traductores automáticos cada vez mejores, ¿seguirá mereciendo la pena estudiar idiomas?
modelAnswer: >-
  Yo habría marcado conversar con nativos, igual que una quinta parte de los encuestados. Estudié dos años sin atreverme a abrir la boca
  y no perdí el miedo hasta que empecé un intercambio con una chica de Zaragoza.
  Era de esperar que ganara la opción de vivir en el extranjero, que supera el cincuenta por ciento, pero no estoy del todo de acuerdo.
  No todo el mundo puede permitírselo y, además, no garantiza nada. Un amigo mío pasó un año en Salamanca y apenas mejoró,
  porque solo salía con otros taiwaneses.
  Lo que más me choca es que las clases estén por debajo de las series. Tal vez los encuestados hayan tenido profesores
  que solo explicaban gramática. A mí me parece injusto, porque, sin alguien que te corrija, repites siempre los mismos errores.
  Si la encuesta se hiciera en Taiwán, ese porcentaje sería por lo menos el doble, puesto que allí estamos acostumbrados
  a ir a academias desde niños.
  Y, respecto a los traductores automáticos, reconozco que son muy prácticos para viajar. Ahora bien, por mucho que avancen,
  dudo que podamos hacer amigos o entender un chiste a través de una máquina. Aprender un idioma no consiste solo en traducir palabras,
  sino en descubrir otra manera de ver el mundo.
