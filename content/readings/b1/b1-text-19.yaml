id: b1-text-19
level: B1
type: email
topic: society
titleEs: Oficialmente, tú no vives aquí
titleZh: 照官方紀錄，你不住在這裡
paragraphs:
  - - es: "Hola, Gerardo:"
      zh: 嗨，赫拉爾多：
  - - es: Hoy no te escribo como vecina, sino como alcaldesa.
      zh: 今天我不是以鄰居的身分，而是以村長的身分寫信給你。
    - es: Llevas tres años viviendo en el pueblo con Inés y las niñas, tienes gallinas y ya te quejas de los turistas igual que nosotros.
      zh: 你和伊內絲帶著兩個女兒在村裡住了三年，養了雞，也已經跟我們一樣會抱怨觀光客了。
    - es: Sin embargo, ayer revisé el padrón y descubrí que, oficialmente, los cuatro seguís viviendo en Madrid.
      zh: 可是我昨天查了居民名冊，發現照官方紀錄，你們一家四口還住在馬德里。
  - - es: Quizá te parezca un simple papel, pero buena parte del dinero que recibe el ayuntamiento depende del número de habitantes.
      zh: 你也許覺得那不過是一張紙，但村公所拿到的經費，有很大一部分取決於人口數。
    - es: Con esa cifra se decide también cuántos días viene la médica o si vale la pena mantener el autobús.
      zh: 醫師一週來幾天、公車值不值得繼續開，也都是看這個數字決定的。
    - es: Ahora mismo somos noventa y ocho, y nos han avisado de que, si en enero no llegamos a cien, el autobús dejará de pasar a diario.
      zh: 我們目前是九十八人，而且已經接到通知：如果一月還不到一百人，公車就不會再天天來了。
    - es: A ti no te afectará, porque tienes coche, pero Aurelio coge ese autobús cada mañana para visitar a su mujer en la residencia.
      zh: 你有車，不會受影響，可是奧雷利歐每天早上都要搭那班車去安養院看他太太。
  - - es: Inés me ha contado por qué todavía no te has empadronado aquí.
      zh: 伊內絲跟我說了你為什麼到現在還沒把戶籍遷過來。
    - es: Yo pensaba que era para poder aparcar en tu antiguo barrio, pero dice que te da pena borrarte de la casa donde naciste.
      zh: 我原本以為你是為了能在以前住的那一區停車，但她說，你是捨不得把名字從出生的那個家遷走。
    - es: Lo entiendo, y nadie te pide que dejes de ser madrileño ni que cambies de equipo.
      zh: 這我能理解，也沒有人要你從此不當馬德里人，或是改支持別的球隊。
    - es: Piensa solo que Madrid tiene más de tres millones de habitantes y no creo que note la diferencia.
      zh: 你只要想想，馬德里有三百多萬人，少了你們，我看也感覺不出差別。
    - es: Aquí, en cambio, seríais la mayor subida de población desde que nacieron los gemelos del panadero.
      zh: 在我們這裡，你們卻會是麵包師傅家的雙胞胎出生以來，最大的一次人口成長。
  - - es: El trámite es gratuito y se hace en diez minutos.
      zh: 手續免費，十分鐘就能辦好。
    - es: Venid cualquier martes con vuestros documentos de identidad y el contrato de alquiler; de avisar a Madrid nos encargamos nosotros.
      zh: 找個星期二，帶著你們的身分證件和租約過來就行；馬德里那邊由我們負責通知。
    - es: Si encontráis el ayuntamiento cerrado, buscadme en el huerto, que llevo el sello en el bolsillo.
      zh: 如果村公所沒開，就到菜園找我，印章在我口袋裡。
  - - es: Un abrazo,
      zh: 給你一個擁抱，
    - es: Blanca
      zh: 布蘭卡
explanation: 小村的村長 Blanca 寫信勸搬來三年的鄰居把居住登記遷過來。padrón 是西班牙各市鎮的居民名冊，作用類似台灣的戶籍；對人口外流的鄉村來說，多一個人或少一個人，都可能影響經費和公共服務。這封勸說信的順序是「指出問題、說明影響、回應對方的顧慮、交代做法」。
learningPoints:
  - "**padrón** 是市鎮的「居民名冊」，去辦理登記叫 empadronarse；在西班牙長住的外國人也要辦。"
  - "**alcalde**、**alcaldesa** 是市鎮的首長，**ayuntamiento** 是他們辦公的機關，不論大城或小村都用這兩個字。"
  - "**valer la pena** 是「值得」；**dar pena** 則是「令人難過、捨不得」。"
  - "**trámite** 是「手續」；**encargarse de** 是「負責處理」。"
grammarNotes:
  - grammarId: periphrases-seguir-dejar
    note: 「**seguís viviendo** en Madrid」表示狀態仍然持續；「el autobús **dejará de pasar** a diario」表示不再繼續。
  - grammarId: conditional-si-future
    note: 「**si** en enero no **llegamos** a cien, el autobús **dejará** de pasar」：si 子句用現在式，結果用簡單未來式。
  - grammarId: subjunctive-influence
    note: 「nadie te **pide que dejes** de ser madrileño ni **que cambies** de equipo」：pedir que 後面的動詞用虛擬式。
questions:
  - id: b1-text-19-q1
    prompt: ¿Qué ocurrirá si el pueblo no aumenta su número de habitantes?
    answer: Habrá menos transporte público.
    distractors:
      - Cerrará la residencia de mayores.
      - Subirá el precio de los alquileres.
    evidence: si en enero no llegamos a cien, el autobús dejará de pasar a diario
    explanation: 人口不到一百人，公車就不再每天行駛。安養院是 Aurelio 搭車要去的地方，信裡沒有說它會關閉；租約只是辦手續要帶的文件。
  - id: b1-text-19-q2
    prompt: Según Inés, ¿por qué no ha hecho Gerardo el trámite todavía?
    answer: Porque se siente unido a su primer hogar.
    distractors:
      - Porque quiere seguir aparcando en Madrid.
      - Porque piensa marcharse pronto del pueblo.
    evidence: dice que te da pena borrarte de la casa donde naciste
    explanation: Inés 說他捨不得把名字從出生的家遷走，是感情上的理由。停車是 Blanca 原先的猜測；信裡沒有說他打算搬離村子。
  - id: b1-text-19-q3
    prompt: ¿Qué tiene que hacer la familia de Gerardo?
    answer: Presentar unos papeles en el pueblo.
    distractors:
      - Comunicar antes el cambio en Madrid.
      - Pagar una pequeña cantidad un martes.
    evidence: Venid cualquier martes con vuestros documentos de identidad y el contrato de alquiler
    explanation: 他們只要帶證件和租約到村公所就好。馬德里那邊由村公所負責通知，而且手續是免費的。
