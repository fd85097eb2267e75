id: b2-oral-2-1
level: B2
taskNumber: 2
titleEs: El último día en la oficina
titleZh: 看圖推測：在辦公室的最後一天
instructions:
  es: Una empleada acaba de recoger sus cosas y cada compañero reacciona de una manera distinta. Mire la imagen, imagine la situación y hable de ella durante unos dos minutos con ayuda de las preguntas. No hay una única respuesta correcta. Después, converse con el examinador sobre sus propias experiencias y opiniones.
  zh: 一名員工剛收拾好自己的東西，同事們的反應各不相同。請看圖片想像當時的情況，參考下列問題說約兩分鐘。這一題沒有標準答案。接著和考官談談你自己的經驗與看法。
prompts:
  - es: ¿Qué relación cree que hay entre estas personas? ¿Por qué?
    zh: 你認為這些人是什麼關係？為什麼？
  - es: ¿Por qué se marcha la mujer de la caja? ¿Lo habrá decidido ella?
    zh: 抱著紙箱的女子為什麼要離開？會是她自己的決定嗎？
  - es: ¿En qué situación imagina que se encuentra la empresa?
    zh: 你猜這家公司目前的狀況如何？
  - es: ¿Cómo se siente cada persona? ¿Qué estará pensando?
    zh: 每個人的心情如何？他們可能在想什麼？
  - es: ¿Qué cree que ocurrirá en los próximos meses?
    zh: 你認為接下來幾個月會發生什麼事？
sceneId: b2-office-departure
examinerRole: Eres el examinador. Escuchas sin interrumpir las hipótesis del candidato sobre la empleada que se marcha de la oficina y aceptas cualquier interpretación coherente con la imagen. Después le pides que justifique alguna y conversas con él sobre los cambios de trabajo y las despedidas, de usted y con una pregunta cada vez.
examinerQuestions:
  - ¿Qué detalles de la imagen le ayudan a decidir si la han despedido o si se va porque quiere?
  - ¿Ha dejado alguna vez un trabajo o unos estudios, o conoce a alguien que lo haya hecho? ¿Cómo fue?
  - ¿Por qué motivos renunciaría usted a un empleo fijo?
  - ¿Qué se suele hacer en su país cuando un compañero deja la empresa?
  - ¿Cree que en el trabajo se pueden hacer amigos de verdad?
modelAnswer: >-
  La escena tiene lugar en una oficina, probablemente en el departamento comercial de una empresa que no pasa por su mejor momento,
  ya que el gráfico de la pared indica que las ventas han caído.
  A primera vista, se diría que han despedido a la mujer del jersey amarillo, porque se lleva sus cosas en una caja.
  Sin embargo, me llama la atención que sea la única que sonríe, así que supongo que la decisión ha sido suya.
  Puede que llevara meses pensando en montar su propio negocio y que por fin se haya atrevido.
  El señor del fondo debe de ser el director. Estará leyendo la carta de dimisión y preguntándose cómo va a sustituirla.
  A lo mejor, si le hubiera subido el sueldo a tiempo, ella se habría quedado.
  La mujer pelirroja será su mejor amiga en la oficina. Seguramente ya lo sabía, puesto que le ha comprado flores,
  pero no puede evitar llorar. Imagino que le está pidiendo que no pierdan el contacto.
  En cambio, el chico del ordenador la mira como si acabara de enterarse. Quizá tema que ahora le toque trabajar el doble.
  Yo creo que a ella le irá muy bien y no me extrañaría que, dentro de unos meses, llamara a su amiga para ofrecerle un puesto.
