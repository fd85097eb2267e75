id: b2-text-13
level: B2
type: other
topic: health
titleEs: "Visitas al hospital: lea el prospecto"
titleZh: 探病之前，請詳閱藥品說明書
paragraphs:
  - - es: Lea detenidamente estas instrucciones antes de entrar en la habitación, porque el medicamento es usted.
      zh: 進病房之前請詳閱本說明，因為這帖藥就是您本人。
    - es: Las hemos redactado Miriam y Lucía, enfermeras de un hospital de Cartagena, tras haber contado catorce personas y una guitarra alrededor de un recién operado.
      zh: 我們是卡塔赫納一家醫院的護理師蜜麗安和露西亞；在一位剛開完刀的病人床邊數到十四個人外加一把吉他之後，我們寫下了這份說明。
  - - es: Indicaciones
      zh: 適應症
    - es: Bien administrada, la visita alivia el aburrimiento, reduce la ansiedad y abre el apetito.
      zh: 只要使用得當，探病可以排解無聊、減輕焦慮、促進食慾。
    - es: Resulta especialmente eficaz a partir de la segunda semana de ingreso, cuando el enfermo ha dejado de ser noticia y ya casi nadie viene a verlo.
      zh: 從住院第二週起效果尤其顯著，因為這時病人已經不再是新聞，幾乎沒有人來看他了。
  - - es: Dosis recomendada
      zh: 建議劑量
    - es: Dos personas como máximo, durante unos veinte minutos.
      zh: 每次最多兩人，約二十分鐘。
    - es: No espere a que el paciente le pida que se vaya, pues, por muy agotado que esté, se sentirá obligado a atenderlo como si lo recibiera en el salón de su casa.
      zh: 別等病人開口請您離開，因為他再怎麼疲憊，也會覺得有義務招呼您，彷彿是在自家客廳接待客人。
    - es: En cuanto note que contesta con monosílabos, despídase.
      zh: 一發現他只用一兩個字回話，就請告辭。
  - - es: Modo de empleo
      zh: 使用方法
    - es: Desinféctese las manos y siéntese en una silla, nunca en la cama.
      zh: 請先消毒雙手，然後坐在椅子上，切勿坐在病床上。
    - es: No pida que le enseñen la cicatriz ni discuta el diagnóstico, y absténgase de contar lo que le pasó a un cuñado suyo que tenía los mismos síntomas, sobre todo si acabó mal.
      zh: 不要要求看傷疤，不要質疑診斷，也請別講您某位姻親出現同樣症狀之後的遭遇，結局不好的話更是別提。
    - es: Traiga, en cambio, novedades del barrio, que quien lleva días hablando de su vesícula agradece cualquier otro tema.
      zh: 倒是可以帶點街坊的新鮮事來，一個連談了好幾天自己膽囊的人，聽到任何別的話題都會很感激。
    - es: Cuando entre el personal sanitario, salga al pasillo sin que haya que pedírselo y, una vez fuera, evite hablar en voz baja con los familiares, porque desde la cama cualquier susurro suena a mala noticia.
      zh: 醫護人員進來時，請不待提醒就到走廊上去；出去之後也別和家屬低聲交談，因為躺在病床上聽來，任何耳語都像壞消息。
  - - es: Contraindicaciones
      zh: 禁忌
    - es: No venga si tiene tos o fiebre, aunque le parezca un simple catarro, ya que para alguien con las defensas bajas puede no serlo.
      zh: 如果咳嗽或發燒就請不要來，即使您覺得只是小感冒；對抵抗力差的人來說，那可能不是小事。
    - es: Tampoco introduzca comida a escondidas, por más que el interesado se lo suplique.
      zh: 也不要偷渡食物進來，不管當事人怎麼哀求都一樣。
  - - es: Efectos sobre el acompañante
      zh: 對陪病者的作用
    - es: Fíjese en esa persona con ojeras que lleva cinco noches durmiendo en un sillón y por cuya salud no pregunta nadie.
      zh: 請留意那位掛著黑眼圈的人：他已經在扶手椅上睡了五晚，卻沒有人問過他的身體好不好。
    - es: No le diga «llámame para lo que necesites», porque no llamará.
      zh: 別對他說「有需要就打給我」，因為他不會打。
    - es: Dígale «mañana me quedo yo de cuatro a ocho», y cúmplalo.
      zh: 請對他說「明天四點到八點換我來顧」，而且說到做到。
  - - es: Duración del tratamiento
      zh: 療程
    - es: No lo interrumpa cuando al paciente le den el alta.
      zh: 病人獲准出院時，請勿中斷治療。
    - es: La recuperación en casa suele ser más larga y solitaria de lo que se cree, y allí sí se admiten guitarras.
      zh: 在家休養往往比一般人以為的更漫長、更孤單，而且在那裡就可以帶吉他了。
explanation: 兩位護理師模仿藥品說明書（prospecto）的格式寫探病須知，把訪客比作一帖藥：用對了有療效，過量則有害。西班牙人和台灣人一樣，常常一大家子去探病，家屬也會留在病房過夜。文中的小標題多半是真正藥品說明書上的用語，值得一併記住。
learningPoints:
  - 藥品說明書的標題：**indicaciones**（適應症）、**dosis**（劑量）、**modo de empleo**（使用方法）、**contraindicaciones**（禁忌）。
  - "**ingreso** 是「住院」，**dar el alta** 是醫師「准許出院」。"
  - "**abstenerse de** 加原形動詞，是正式的「請勿、避免」。"
  - "**tener las defensas bajas** 是「抵抗力差」。"
  - "**a escondidas** 是「偷偷地」。"
grammarNotes:
  - grammarId: temporal-immediacy
    note: 「**En cuanto note** que contesta con monosílabos, despídase」：en cuanto 表示「一……就……」，指未來的事時接虛擬式。
  - grammarId: concession-intensive
    note: 「**por muy** agotado **que esté**」和「**por más que** el interesado se lo **suplique**」：前者強調形容詞的程度，後者強調動作，都是「再怎麼……也」。
  - grammarId: comparison-de-lo-que
    note: 「más larga y solitaria **de lo que** se cree」：與某種想法或預期相比時，用 de lo que 引出子句。
questions:
  - id: b2-text-13-q1
    prompt: Según las autoras, ¿cuándo beneficia más una visita?
    answer: Cuando la estancia en el hospital se alarga.
    distractors:
      - Cuando el enfermo acaba de salir del quirófano.
      - Cuando la familia aún espera el diagnóstico.
    evidence: Resulta especialmente eficaz a partir de la segunda semana de ingreso
    explanation: 住院進入第二週後訪客變少，這時探病最有幫助。剛開完刀就被一群人圍著是文中的反例；文中也沒提到等待診斷的階段。
  - id: b2-text-13-q2
    prompt: ¿Por qué debe ser el visitante quien decida marcharse?
    answer: Porque el enfermo aguantará el cansancio por cortesía.
    distractors:
      - Porque el personal no tiene tiempo de controlar el horario.
      - Porque suele haber otras personas esperando su turno.
    evidence: por muy agotado que esté, se sentirá obligado a atenderlo
    explanation: 病人再累也會基於禮貌繼續招呼，所以訪客要主動告辭。文中給的理由與醫護人員忙不忙、有沒有人排隊都無關。
  - id: b2-text-13-q3
    prompt: ¿Qué se recomienda hacer por la persona que cuida al paciente?
    answer: Comprometerse a sustituirla en un momento concreto.
    distractors:
      - Recordarle que puede pedir ayuda siempre que quiera.
      - Convencerla de que se haga una revisión médica.
    evidence: Dígale «mañana me quedo yo de cuatro a ocho», y cúmplalo.
    explanation: 作者建議直接說定時間來換班。「有需要就打給我」正是她們認為沒用的說法；文中雖說沒人關心陪病者的健康，但沒有建議他去做檢查。
