id: b1-oral-4-3
level: B1
taskNumber: 4
titleEs: He perdido un libro de la biblioteca
titleZh: 弄丟了圖書館的書
instructions:
  es: Usted sacó varios libros de la biblioteca y ha perdido uno de ellos. Hoy va a devolver los demás y necesita llevarse otro. El examinador es el bibliotecario. Hable con él durante dos o tres minutos.
  zh: 你向圖書館借了幾本書，卻弄丟了其中一本。今天你要去還其他的書，而且還需要再借一本。考官扮演圖書館員。請和他對話兩到三分鐘。
prompts:
  - es: Diga que ha perdido un libro y pida disculpas.
    zh: 告訴對方你弄丟了一本書，並道歉。
  - es: Cuente cómo lo perdió y qué ha hecho para encontrarlo.
    zh: 說說書是怎麼弄丟的，以及你為了找回來做過哪些事。
  - es: Pregunte cómo puede solucionarlo y elija una opción.
    zh: 詢問可以怎麼處理，並選擇一種方式。
  - es: Pida que le presten otro libro y explique para qué lo necesita.
    zh: 請對方再借你一本書，並說明用途。
sceneId: b1-library
examinerRole: Eres el bibliotecario y tratas al usuario de usted. Quien pierde un libro debe traer otro igual o pagar dieciocho euros, y no puede llevarse más libros hasta que lo haga. Si el usuario explica por qué necesita otro, le propones consultarlo en la sala o se lo reservas durante tres días. Eres amable, pero cumples las normas.
examinerQuestions:
  - Buenos días. ¿Viene a devolver estos libros? Según el ordenador, falta uno.
  - Vaya. ¿Y cómo lo perdió?
  - ¿Lo ha buscado bien? A veces aparecen.
  - "Tiene dos opciones: traer otro igual o pagar dieciocho euros. ¿Cuál prefiere?"
  - De acuerdo. Recuerde que no puede llevarse más libros hasta que esté solucionado. ¿Necesitaba alguno?
  - Puede consultarlo aquí, en la sala, o se lo puedo reservar durante tres días. ¿Qué le viene mejor?
modelAnswer: >-
  Buenos días. Sí, de eso quería hablarle. Lo siento muchísimo, pero he perdido la novela que saqué con estos libros.
  Es la primera vez que me pasa.
  Pues el lunes iba leyéndola en el tren y me quedé dormido. Cuando me desperté, ya habíamos llegado
  a mi estación, así que bajé corriendo y me la dejé en el asiento.
  Sí, he ido dos veces a la oficina de objetos perdidos, pero me han dicho que nadie la ha entregado.
  ¿Qué puedo hacer para solucionarlo?
  Prefiero comprar otra igual, porque la he visto más barata en una librería de mi barrio. Se la traeré mañana sin falta.
  Pues sí, necesito un libro de historia del arte, porque tengo que entregar un trabajo la semana que viene.
  ¿No podría prestármelo hoy?
  Lo entiendo, no se preocupe. Entonces, resérvemelo, por favor, y me lo llevo mañana cuando traiga la novela.
  Muchas gracias, y perdone las molestias.
