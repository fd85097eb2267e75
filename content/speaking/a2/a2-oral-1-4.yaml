id: a2-oral-1-4
level: A2
taskNumber: 1
titleEs: Mi infancia
titleZh: 我的童年
instructions:
  es: Cuente cómo era su vida cuando tenía ocho o diez años. Hable durante dos o tres minutos. Use las preguntas para preparar su monólogo.
  zh: 請談談你八到十歲左右的生活，時間兩到三分鐘。你可以利用下列問題準備內容。
prompts:
  - es: ¿Dónde vivía? ¿Con quién?
    zh: 你那時住在哪裡？和誰一起住？
  - es: ¿Cómo era usted?
    zh: 你那時是個什麼樣的孩子？
  - es: ¿Cómo era su colegio? ¿Qué asignatura le gustaba más?
    zh: 你的小學是什麼樣子？你最喜歡哪個科目？
  - es: ¿A qué jugaba? ¿Qué hacía en verano?
    zh: 你那時都玩什麼？夏天都做什麼？
  - es: ¿Qué diferencias hay entre su vida de antes y la de ahora?
    zh: 你以前的生活和現在有什麼不同？
examinerRole: Eres el examinador. Escuchas sin interrumpir el monólogo del candidato sobre su infancia. Después le haces preguntas sencillas, de una en una y de usted, sobre sus costumbres de entonces, sobre todo en pretérito imperfecto.
examinerQuestions:
  - ¿Cuál era su comida favorita?
  - ¿Tenía algún animal en casa?
  - ¿Qué cosas no le gustaba hacer?
  - ¿Qué quería ser de mayor?
  - ¿Todavía ve a sus amigos del colegio?
modelAnswer: >-
  Cuando era pequeño, vivía en un pueblo del sur de Taiwán con mis padres, mis abuelos y mi hermana.
  Nuestra casa era antigua y tenía un patio grande. Yo era un niño delgado y bastante tímido.
  Mi colegio era pequeño y estaba cerca, por eso iba a pie. Mi asignatura favorita era Música.
  Por las tardes jugaba al baloncesto con mis vecinos o montaba en bicicleta.
  En verano iba al río con mi abuelo y comíamos fruta debajo de un árbol.
  Ahora mi vida es muy diferente: vivo en una ciudad grande y trabajo muchas horas.
  Antes tenía más tiempo libre y veía a mi familia todos los días.
