id: b2-oral-2-3
level: B2
taskNumber: 2
titleEs: Una noche sin dormir
titleZh: 看圖推測：不得安寧的夜晚
instructions:
  es: Varios vecinos se han encontrado en el rellano de su edificio en plena noche. Mire la imagen, imagine la situación y hable de ella durante unos dos minutos con ayuda de las preguntas. No hay una única respuesta correcta. Después, converse con el examinador sobre sus propias experiencias y opiniones.
  zh: 三更半夜，幾位鄰居在公寓的樓梯間碰了面。請看圖片想像當時的情況，參考下列問題說約兩分鐘。這一題沒有標準答案。接著和考官談談你自己的經驗與看法。
prompts:
  - es: ¿Qué cree que se está celebrando? ¿Desde cuándo?
    zh: 你認為屋裡在慶祝什麼？從什麼時候開始的？
  - es: ¿Cómo imagina el carácter y la vida de cada vecino?
    zh: 你猜每位鄰居的個性和生活是什麼樣子？
  - es: ¿Será la primera vez que ocurre algo así? ¿Por qué lo cree?
    zh: 這種事會是第一次發生嗎？你為什麼這麼想？
  - es: ¿Qué se estarán diciendo? ¿Cómo se siente cada uno?
    zh: 他們可能正在對彼此說什麼？每個人的心情如何？
  - es: ¿Cómo terminará la noche? ¿Qué pasará al día siguiente?
    zh: 這個夜晚會怎麼收場？隔天又會發生什麼事？
sceneId: b2-apartment-landing
examinerRole: Eres el examinador. Escuchas sin interrumpir las hipótesis del candidato sobre la fiesta y los vecinos que protestan, y aceptas cualquier interpretación coherente con la imagen. Después le pides que justifique alguna y conversas con él sobre el ruido y la convivencia entre vecinos, de usted y con una pregunta cada vez.
examinerQuestions:
  - ¿Qué debería haber hecho el joven para evitar esta situación?
  - Si usted no pudiera dormir por una fiesta, ¿hablaría con el vecino o llamaría a la policía? ¿Por qué?
  - ¿Ha tenido algún problema de convivencia con vecinos o compañeros de piso? ¿Cómo lo resolvió?
  - ¿Cuáles son los motivos de discusión más frecuentes entre vecinos en su país?
  - Se dice que antes los vecinos se conocían y se ayudaban más. ¿Está de acuerdo?
modelAnswer: >-
  Son las dos de la madrugada y en el tercero B hay una fiesta con la música a todo volumen. Como el chico de la camiseta amarilla
  lleva un gorro y hay globos y tarta, deduzco que es su cumpleaños. A juzgar por las cajas y las botellas del suelo,
  llevarán ya varias horas celebrándolo.
  El señor de la bata tiene pinta de ser un jubilado de costumbres fijas. Tal vez viva justo debajo y haya subido
  después de dar mil vueltas en la cama. Está tan enfadado que dudo que sea la primera vez que pasa.
  Le enseña el despertador y le estará diciendo algo así: «Como no quites la música ahora mismo, llamo a la policía».
  El joven no parece mala persona; más bien da la impresión de que no se había dado cuenta de la hora.
  Se le ve avergonzado y le ofrece un trozo de tarta para que se calme, aunque no creo que le sirva de mucho.
  La que más pena me da es la vecina del pijama. Seguro que acababa de dormir al bebé cuando el ruido lo despertó,
  y a lo mejor tiene que madrugar.
  Supongo que los invitados se irán enseguida y que mañana el chico pedirá perdón puerta por puerta.
  Si hubiera avisado antes, se habría ahorrado este mal rato.
