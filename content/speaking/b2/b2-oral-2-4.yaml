id: b2-oral-2-4
level: B2
taskNumber: 2
titleEs: Un imprevisto el día de la boda
titleZh: 看圖推測：婚禮當天的突發狀況
instructions:
  es: Dos personas han tenido un problema en la carretera en un día muy importante. Mire la imagen, imagine la situación y hable de ella durante unos dos minutos con ayuda de las preguntas. No hay una única respuesta correcta. Después, converse con el examinador sobre sus propias experiencias y opiniones.
  zh: 在一個非常重要的日子，有兩個人在半路上遇到了麻煩。請看圖片想像當時的情況，參考下列問題說約兩分鐘。這一題沒有標準答案。接著和考官談談你自己的經驗與看法。
prompts:
  - es: ¿Qué relación habrá entre la novia y el hombre del traje? ¿Adónde se dirigían?
    zh: 新娘和穿西裝的男子可能是什麼關係？他們原本要去哪裡？
  - es: ¿Qué cree que ha ocurrido? ¿Se podría haber evitado?
    zh: 你認為發生了什麼事？這件事原本可以避免嗎？
  - es: ¿Con quién estará hablando el hombre? ¿Qué le estará contando?
    zh: 男子可能在跟誰通電話？他可能正在說什麼？
  - es: ¿Qué dice de su carácter la reacción de cada uno?
    zh: 從每個人的反應，可以看出他們是什麼樣的個性？
  - es: ¿Qué hará el conductor del tractor? ¿Cómo acabará el día?
    zh: 曳引機駕駛會怎麼做？這一天最後會如何？
sceneId: b2-roadside-breakdown
examinerRole: Eres el examinador. Escuchas sin interrumpir las hipótesis del candidato sobre la novia y el coche averiado, y aceptas cualquier interpretación coherente con la imagen. Después le pides que justifique alguna y conversas con él sobre los imprevistos y las bodas, de usted y con una pregunta cada vez.
examinerQuestions:
  - ¿Qué cree que estarán pensando mientras tanto los invitados?
  - ¿Cómo habría reaccionado usted si le hubiera pasado algo así?
  - ¿Ha tenido algún imprevisto en un día importante? Cuénteme qué pasó.
  - ¿Prefiere planearlo todo con detalle o se le da bien improvisar?
  - ¿Cómo son las bodas en su país? ¿Cree que merece la pena gastar mucho dinero en ellas?
modelAnswer: >-
  Es evidente que esta chica está a punto de casarse y que el coche la ha dejado tirada en medio del campo,
  a cinco kilómetros de la ermita. El hombre del traje tiene el pelo gris, así que no creo que sea el novio;
  será su padre, que la acompañaba a la ceremonia.
  El coche parece bastante antiguo. Es posible que perteneciera al abuelo y que lo hayan elegido por motivos sentimentales.
  Llevaría años parado en un garaje y, con el calor, el motor ha empezado a echar humo. Si lo hubieran llevado antes al taller,
  ahora no estarían en esta situación.
  El padre habrá intentado arreglarlo, porque todavía tiene una herramienta en la mano, pero se ha dado por vencido.
  Me figuro que está llamando al novio para que no piense que ella se ha arrepentido. Se nota que es de esas personas
  que se agobian cuando algo no sale según lo previsto.
  La hija, por el contrario, parece optimista y decidida. En vez de echarse a llorar, le hace señas a un agricultor
  que pasa por allí y que quizá la conozca desde pequeña.
  Seguro que el hombre se ofrecerá a llevarlos y que los invitados se quedarán con la boca abierta cuando la vean llegar en tractor.
  Con el tiempo, será la anécdota favorita de la familia.
