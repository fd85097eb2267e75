id: b2-text-16
level: B2
type: article
topic: science
titleEs: La revolución que salió de unas salinas
titleZh: 從鹽田裡誕生的革命
paragraphs:
  - - es: «¿Y eso para qué sirve?» es la pregunta que más temen los científicos, sobre todo cuando la formula quien debe financiarlos.
      zh: 「那有什麼用？」是科學家最怕的問題，尤其當發問的是要出錢資助他們的人。
    - es: Si se la hubieran hecho a Francis Mojica a principios de los noventa, habría tenido que encogerse de hombros.
      zh: 假如在九〇年代初拿這個問題去問法蘭西斯．莫希卡，他大概只能聳聳肩。
    - es: El joven preparaba entonces su tesis en la Universidad de Alicante sobre un microbio de las salinas de Santa Pola, capaz de vivir en un agua tan salada que mataría a casi cualquier otro ser.
      zh: 這位年輕人當時正在阿利坎特大學寫博士論文，研究聖波拉鹽田裡的一種微生物；它生活的水鹹得足以殺死絕大多數其他生物。
  - - es: Al analizar su material genético, observó unos fragmentos que se repetían a intervalos regulares, como el estribillo de una canción.
      zh: 分析它的遺傳物質時，他發現有些片段每隔固定的距離就重複一次，像歌曲的副歌一樣。
    - es: No era el primero en ver algo así, pues un equipo japonés había descrito repeticiones parecidas en una bacteria.
      zh: 他不是第一個看到這種現象的人，在他之前，已有日本團隊描述過某種細菌裡類似的重複序列。
    - es: Lo que lo distinguió fue que no pudo quitárselas de la cabeza y siguió estudiándolas durante años, a pesar de que apenas conseguía fondos.
      zh: 他與眾不同的地方，在於始終放不下這些序列，儘管幾乎申請不到經費，仍然持續研究了許多年。
  - - es: La respuesta llegó en el verano de 2003, y no estaba en el estribillo, sino en las estrofas.
      spoken: La respuesta llegó en el verano de dos mil tres, y no estaba en el estribillo, sino en las estrofas.
      zh: 答案在 2003 年夏天揭曉，關鍵不在副歌，而在主歌。
    - es: Los trozos situados entre repetición y repetición coincidían con fragmentos de virus.
      zh: 夾在一段段重複序列之間的部分，竟與病毒的片段吻合。
    - es: Mojica dedujo que los microbios guardan una especie de archivo con los retratos de sus enemigos, gracias al cual ellos y sus descendientes los reconocen y los destruyen si vuelven a atacar.
      zh: 莫希卡推斷，微生物保存著一份類似敵人肖像檔案的東西；有了它，敵人再度來襲時，它們和後代就能認出對方並加以消滅。
    - es: Varias revistas de prestigio rechazaron el artículo, que no vio la luz hasta 2005.
      spoken: Varias revistas de prestigio rechazaron el artículo, que no vio la luz hasta dos mil cinco.
      zh: 這篇論文被好幾家權威期刊退稿，直到 2005 年才問世。
  - - es: Siete años más tarde, Emmanuelle Charpentier y Jennifer Doudna demostraron que aquel mecanismo podía programarse para cortar los genes por el punto deseado.
      zh: 七年後，艾曼紐．夏彭蒂耶與珍妮佛．道納證明，這套機制可以經過設定，在想要的位置切開基因。
    - es: Habían nacido las famosas tijeras genéticas, que hoy se emplean para obtener cultivos más resistentes y tratar algunas enfermedades hereditarias de la sangre.
      zh: 著名的「基因剪刀」就此誕生，如今用於培育抵抗力更強的作物，以及治療某些遺傳性血液疾病。
    - es: Ambas recibieron el Nobel de Química en 2020; el investigador alicantino se quedó fuera.
      spoken: Ambas recibieron el Nobel de Química en dos mil veinte; el investigador alicantino se quedó fuera.
      zh: 兩人在 2020 年獲得諾貝爾化學獎，這位阿利坎特的學者則未能獲獎。
  - - es: En España se discutió mucho si aquello había sido una injusticia, pero quizá la cuestión importante sea otra.
      zh: 這樣是否不公平，在西班牙引起許多討論，但真正重要的問題也許不在這裡。
    - es: Cada vez se exige más a los investigadores que anuncien de antemano la utilidad de sus proyectos, como si se pudiera saber qué hay detrás de una puerta antes de abrirla.
      zh: 研究人員越來越常被要求事先說明計畫的用途，彷彿門還沒打開，就能知道門後有什麼似的。
    - es: Con ese criterio, nadie que buscara curar enfermedades habría invertido un céntimo en unos charcos de agua salada.
      zh: 照這個標準，任何想治療疾病的人，都不會在幾灘鹹水上投資一分錢。
    - es: Recordémoslo la próxima vez que un científico nos conteste, con toda honradez, que todavía no sabe para qué sirve lo que hace.
      zh: 下次有科學家老實地回答，他還不知道自己做的事有什麼用時，讓我們記得這個故事。
explanation: 這篇科普評論以西班牙微生物學家 Francis Mojica 的真實經歷，說明基礎研究的價值；文中的「基因剪刀」就是 `CRISPR` 技術。文章首尾用同一個問題呼應，中間依時間敘事。閱讀時要分清事實與意見：作者的主張出現在最後一段的 pero 之後。
learningPoints:
  - "**encogerse de hombros** 是「聳肩」，表示不知道或不在乎。"
  - "**no poder quitarse algo de la cabeza** 是「一直想著某件事，放不下」。"
  - "**ver la luz** 指作品「問世、發表」；別和 dar a luz（生產）混淆。"
  - 研究用語：**tesis**（學位論文）、**fondos**（經費）、**financiar**（資助）、**deducir**（推斷）。
grammarNotes:
  - grammarId: conditional-unreal-past
    note: 「Si se la **hubieran hecho** a Francis Mojica a principios de los noventa, **habría tenido** que encogerse de hombros」：想像過去沒有發生的情況及其結果。
  - grammarId: relative-with-prepositions
    note: 「gracias **al cual** ellos y sus descendientes los reconocen」：在 gracias a 這類片語後面常用 el cual，這裡指前面的 archivo。
  - grammarId: imperative-nosotros
    note: 「**Recordémoslo** la próxima vez」：用 nosotros 的命令式向讀者呼籲；代名詞接在字尾，因此要加重音符號。
questions:
  - id: b2-text-16-q1
    prompt: Según el texto, ¿qué diferenció a Mojica de otros investigadores?
    answer: Su constancia ante un fenómeno sin explicación.
    distractors:
      - Haber observado las repeticiones antes que nadie.
      - Su habilidad para conseguir apoyo económico.
    evidence: no pudo quitárselas de la cabeza y siguió estudiándolas durante años
    explanation: 他的特點是鍥而不捨地研究了許多年。日本團隊比他更早看到類似的重複序列；他也幾乎申請不到經費。
  - id: b2-text-16-q2
    prompt: ¿Qué descubrió Mojica sobre los microbios?
    answer: Que se defienden gracias a una memoria de antiguas infecciones.
    distractors:
      - Que necesitan ciertos virus para soportar el exceso de sal.
      - Que transmiten a sus descendientes las enfermedades sufridas.
    evidence: los microbios guardan una especie de archivo con los retratos de sus enemigos
    explanation: 微生物保存病毒的片段，藉此認出並消滅再次來襲的病毒。病毒是敵人，不是幫助它們耐鹽的工具；傳給後代的是防禦能力，不是疾病。
  - id: b2-text-16-q3
    prompt: ¿Qué idea defiende el autor al final del artículo?
    answer: Conviene apoyar estudios sin una aplicación prevista.
    distractors:
      - Es urgente cambiar las normas de los grandes premios.
      - Hay que dar prioridad a los proyectos con fines médicos.
    evidence: como si se pudiera saber qué hay detrás de una puerta antes de abrirla
    explanation: 作者認為研究的用途無法預知，所以不該只資助看得出用處的計畫。他說得獎是否公平並非重點；若只看醫療目的，反而不會有人投資鹽田的研究。
