id: passive-ser-vs-estar
level: B2
position: 207
category: ser-estar
titleZh: ser 被動語態與 estar 結果狀態
titleEs: Pasiva con ser y resultado con estar
patterns:
  - 主詞 + **ser** + 過去分詞 + por 動作者
  - 主詞 + **estar** + 過去分詞
points:
  - "**ser** 加過去分詞是被動語態，敘述動作本身，動作者用 por 引出：El puente **fue construido por** los romanos。**estar** 加過去分詞則描述動作完成後的狀態：El puente ya **está terminado**。"
  - 兩種句型的過去分詞都要和主詞性數一致。完成式裡的 sido 不變，只有後面的過去分詞變化：Las obras han sido **restauradas**。
  - ser 被動語態多用於新聞、歷史等正式文體，好事壞事都能用。日常對話通常改用主動句或 se 被動句：Me han robado la bici、Se construyó en dos años。
  - 只有主動句的直接受詞能變成被動句的主詞，間接受詞不行。「我被問了一個問題」要說 **Me hicieron** una pregunta，不說 ~~Fui hecho una pregunta~~。
  - estar 句型通常不提動作者；但如果那個人或物是維持、構成這個狀態的一部分，就可以加 por：El edificio **está vigilado por** la policía、El equipo **está formado por** seis personas。
table:
  columns: [ser：發生了什麼, estar：處於什麼狀態]
  rows:
    - ["**Ha sido** reparado.", "**Está** reparado."]
    - ["**Han sido** vendidas.", "**Están** vendidas."]
    - ["**Fue** cerrada en mayo.", "**Está** cerrada desde mayo."]
    - ["**Había sido** destruido.", "**Estaba** destruido."]
examples:
  - es: El acueducto de Segovia **fue construido** por los romanos.
    zh: 塞哥維亞的水道橋是羅馬人建造的。
  - es: Dos montañeras **han sido rescatadas** esta mañana por los bomberos.
    zh: 兩名女登山客今天早上被消防隊救出。
  - es: No te preocupes por el hotel, que las habitaciones ya **están reservadas**.
    zh: 別擔心飯店的事，房間已經訂好了。
  - es: Cuando llegamos a casa, la mesa ya **estaba puesta**.
    zh: 我們到家的時候，餐桌已經擺好了。
  - es: La carretera **fue cortada** el lunes y todavía **está cerrada** al tráfico.
    zh: 那條公路星期一遭到封閉，到現在仍然禁止通行。
  - es: El jurado **está formado** por cinco especialistas.
    zh: 評審團由五位專家組成。
mistake:
  incorrect: Fui dicho que la reunión era a las diez.
  correct: Me dijeron que la reunión era a las diez.
  explanation: 中文可以說「我被告知」，但「我」是 decir 的間接受詞，不能當被動句的主詞。要改用第三人稱複數的主動句 **me dijeron**。
exercises:
  - id: passive-ser-vs-estar-1
    type: choice
    prompt: Tendremos que subir andando porque el ascensor ___ estropeado.
    translation: 電梯壞了，我們得走樓梯上去。
    answer: está
    distractors: [es, ha]
    explanation: 說的是電梯目前的狀態，所以用 **está**。es estropeado 不能表示狀態；ha estropeado 是主動的「弄壞了某樣東西」。
  - id: passive-ser-vs-estar-2
    type: choice
    prompt: El ladrón ___ visto por una vecina cuando salía del portal.
    translation: 小偷走出公寓大門時，被一位鄰居看見了。
    answer: fue
    distractors: [estuvo, estaba]
    explanation: 「被鄰居看見」是某一刻發生的事件，要用 ser 被動語態 **fue** visto。estuvo 和 estaba 描述狀態，不能敘述這個動作。
  - id: passive-ser-vs-estar-3
    type: choice
    prompt: Las nuevas medidas han ___ por el Gobierno esta mañana.
    translation: 新措施今天早上已獲政府通過。
    answer: sido aprobadas
    distractors: [sido aprobado, estado aprobadas]
    explanation: 敘述政府通過措施的動作要用 ser，過去分詞和 las medidas 一致，所以是 **sido aprobadas**。aprobado 沒有配合主詞；estado 表示狀態，不表示動作。
  - id: passive-ser-vs-estar-4
    type: choice
    prompt: 「瑪塔獲贈一支手錶」的正確說法是哪一句？
    answer: A Marta le regalaron un reloj.
    distractors: [Marta fue regalada un reloj., Marta estaba regalada un reloj.]
    explanation: 送出去的是手錶，Marta 是間接受詞，不能當 ser 或 estar 加過去分詞的主詞，所以要用主動句 **le regalaron**。
  - id: passive-ser-vs-estar-5
    type: cloze
    prompt: Estas cartas fueron ___ por mi bisabuelo durante la guerra.
    hint: escribir
    translation: 這些信是我曾祖父在戰爭期間寫的。
    answers: [escritas]
    explanation: escribir 的過去分詞是 escrito，在被動句裡要和 estas cartas 一致：**escritas**。
  - id: passive-ser-vs-estar-6
    type: cloze
    prompt: Cuando entré en la oficina, las luces ya ___ encendidas, pero no vi a nadie.
    hint: ser 或 estar（填一個字）
    translation: 我走進辦公室時，燈已經是亮著的，可是我沒看到任何人。
    answers: [estaban]
    explanation: 「燈亮著」是開燈之後的狀態，要用 estar；描述過去的背景用未完成過去式 **estaban**。
  - id: passive-ser-vs-estar-7
    type: cloze
    prompt: Los ganadores ___ recibidos mañana por la alcaldesa.
    hint: ser 或 estar（簡單未來式）
    translation: 得獎者明天將獲市長接見。
    answers: [serán]
    explanation: 「接見」是明天將發生的動作，而且有動作者 por la alcaldesa，所以用 ser 被動語態：**serán** recibidos。
  - id: passive-ser-vs-estar-8
    type: order
    translation: 這家公司是由兩姊妹創立的。（以「這家公司」開頭）
    answers:
      - Esta empresa fue fundada por dos hermanas.
    explanation: 被動語態的順序是主詞、**fue fundada**，再用 por 引出動作者。
