id: b1-text-44
level: B1
type: other
topic: character
titleEs: Cuatro meses sin poder dar un portazo
titleZh: 四個月不能甩門走人
paragraphs:
  - - es: Elvira Comesaña es capitana de un barco de pesca de Vigo que pasa cuatro meses seguidos en el Atlántico Sur.
      zh: 艾薇拉．科梅薩尼亞是維戈一艘漁船的船長，這艘船一出海，就在南大西洋連續待上四個月。
    - es: Ella misma elige a las veinticinco personas que la acompañan.
      zh: 同行的二十五個人，都是她親自挑選的。
  - - es: ¿Qué busca en un marinero?
      zh: 您挑船員時看重什麼？
  - - es: La gente cree que busco valientes, pero los valientes me dan mucho trabajo, porque nunca se ponen el chaleco.
      zh: 大家以為我要找勇敢的人，可是勇敢的人很讓我頭痛，因為他們從來不穿救生衣。
    - es: Yo necesito personas que sepan convivir.
      zh: 我需要的是懂得和別人一起生活的人。
    - es: En tierra, si discutes con alguien, das un portazo y te vas a casa; en el barco, esa persona duerme en la cama de arriba.
      zh: 在陸地上跟人吵了架，可以甩門回家；在船上，那個人就睡在你的上鋪。
  - - es: ¿Y cómo se descubre eso en una entrevista?
      zh: 這在面試時要怎麼看出來？
  - - es: En la entrevista todos son encantadores, así que después los invito a comer en el bar más lento del puerto.
      zh: 面試時每個人都很討人喜歡，所以結束後，我會請他們到港口上菜最慢的餐館吃飯。
    - es: Cuando llevamos cuarenta minutos esperando la sopa, me fijo en cómo le hablan al camarero.
      zh: 等一碗湯等了四十分鐘以後，我就注意他們怎麼跟服務生說話。
    - es: Así les hablarán a sus compañeros dentro de tres meses.
      zh: 三個月後，他們就會那樣跟同事說話。
  - - es: ¿Cuál es el peor defecto a bordo?
      zh: 在船上，最要不得的缺點是什麼？
  - - es: Ser rencoroso.
      zh: 愛記仇。
    - es: No me importa que alguien tenga mal genio si a la hora de la cena ya se le ha pasado.
      zh: 脾氣不好我不在意，只要到了晚餐時間氣消了就行。
    - es: Me preocupa más el que sonríe, se calla y en abril todavía recuerda quién se comió su yogur en enero.
      zh: 我比較擔心的，是那種笑笑的不說話，到了四月還記得一月是誰吃掉他優格的人。
  - - es: ¿Se ha equivocado alguna vez?
      zh: 您曾經看走眼嗎？
  - - es: Muchas.
      zh: 很多次。
    - es: A Manuel, el mecánico, estuve a punto de rechazarlo porque era tan callado que me pareció antipático.
      zh: 輪機員馬努埃爾就差點被我刷掉，因為他話少到讓我覺得很難相處。
    - es: Luego noté que los marineros bajaban a las máquinas con cualquier excusa y subían más tranquilos.
      zh: 後來我發現，船員們總是找各種藉口下去機艙，上來時心情都平靜多了。
    - es: Iban a contarle sus problemas, porque no interrumpe, no da consejos y jamás repite lo que oye.
      zh: 原來他們是去找他訴苦，因為他不插嘴、不給建議，也絕不把聽到的事說出去。
    - es: Él dice que con el ruido del motor no se entera de nada, pero yo no me lo creo.
      zh: 他說引擎那麼吵，他根本什麼都沒聽見，不過我才不信。
  - - es: ¿Pasaría usted su propia prueba?
      zh: 您自己通得過那項測驗嗎？
  - - es: ¡Qué va!
      zh: 怎麼可能！
    - es: Soy impacientísima.
      zh: 我超級沒耐性。
    - es: Por eso, antes de ir a ese bar, siempre me como un bocadillo.
      zh: 所以每次去那家餐館之前，我都會先吃個三明治。
explanation: 這是一篇遠洋漁船船長的專訪，談什麼樣的個性適合長期在海上共同生活。維戈位於加利西亞，是歐洲最重要的漁港之一。訪談中問句和回答交替出現，可以先瀏覽問句，掌握每一段的主題，再到回答裡找她舉的例子。
learningPoints:
  - 描述個性的形容詞：**valiente**（勇敢）、**encantador**（討人喜歡）、**rencoroso**（愛記仇）、**callado**（沉默寡言）。
  - "**tener mal genio** 是「脾氣不好」，這裡的 genio 和「天才」無關。"
  - "**dar un portazo** 是「甩門」；字尾 -azo 常表示用力的一擊。"
  - "**fijarse en** 是「留意」；**enterarse de** 是「得知、聽明白」。"
  - "**¡Qué va!** 是口語中強烈的否定，相當於「才不呢、怎麼可能」。"
grammarNotes:
  - grammarId: relative-mood
    note: 「necesito personas que **sepan** convivir」：說的是徵人的條件，不是特定的某些人，所以用虛擬式。
  - grammarId: que-vs-cual
    note: 「¿**Cuál** es el peor defecto a bordo?」：請對方從眾多缺點中指出一個，ser 前面用 cuál；qué es 問的是定義。
  - grammarId: superlative-absolute
    note: 「Soy **impacientísima**」：impaciente 去掉字尾母音加上 -ísimo，再配合說話者的性別改成陰性。
questions:
  - id: b1-text-44-q1
    prompt: ¿Para qué lleva Elvira a los candidatos a un bar?
    answer: Para ver cómo reaccionan cuando algo les molesta.
    distractors:
      - Para presentarles a sus futuros compañeros de viaje.
      - Para comprobar si les gusta cualquier comida.
    evidence: Cuando llevamos cuarenta minutos esperando la sopa, me fijo en cómo le hablan al camarero.
    explanation: 她故意挑上菜很慢的店，觀察對方不耐煩時怎麼待人；其他船員並不在場，她在意的也不是對方挑不挑食。
  - id: b1-text-44-q2
    prompt: ¿Qué tipo de persona le parece peor para vivir en un barco?
    answer: La que tarda mucho en perdonar.
    distractors:
      - La que se enfada con facilidad.
      - La que apenas habla con nadie.
    evidence: en abril todavía recuerda quién se comió su yogur en enero
    explanation: 她認為最糟的是記仇；脾氣差但很快消氣的人她不介意，而話很少的 Manuel 反而成了船上很重要的人。
  - id: b1-text-44-q3
    prompt: ¿Por qué visitan los marineros a Manuel?
    answer: Porque sabe escuchar y es discreto.
    distractors:
      - Porque les dice qué deben hacer.
      - Porque trabaja en un lugar silencioso.
    evidence: no interrumpe, no da consejos y jamás repite lo que oye
    explanation: 他不插嘴，也不把話傳出去；他從不給建議，而且機艙的引擎聲很吵，一點也不安靜。
