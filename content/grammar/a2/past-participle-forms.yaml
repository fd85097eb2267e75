id: past-participle-forms
level: A2
position: 86
category: non-finite-forms
titleZh: 過去分詞的規則與不規則變化
titleEs: Participios regulares e irregulares
patterns:
  - "-ar 動詞的字根 + **-ado**"
  - "-er、-ir 動詞的字根 + **-ido**"
points:
  - 把 -ar 換成 -ado，把 -er、-ir 換成 -ido，就是過去分詞：**hablado**、**comido**、**vivido**。現在式的不規則變化不會帶進來：cerrar → **cerrado**，dormir → **dormido**，ser → **sido**，ir → **ido**。
  - 字根以 `a`、`e`、`o` 結尾的 -er、-ir 動詞，字尾要加重音符號，寫成 -ído：traer → **traído**，leer → **leído**，oír → **oído**。
  - 少數常用動詞的過去分詞不規則，多半以 -to 或 -cho 結尾，必須個別記住。由它們衍生的動詞通常也一樣：devolver → **devuelto**。
  - 過去分詞不能單獨當句子的動詞。它可以和 haber 組成現在完成式，也可以當形容詞，表示動作完成後的狀態；當形容詞時要和名詞性數一致：La puerta está **cerrada**，los platos **rotos**。
table:
  columns: [原形動詞, 過去分詞, 動詞的意思]
  rows:
    - [abrir, "**abierto**", 打開]
    - [decir, "**dicho**", 說]
    - [escribir, "**escrito**", 寫]
    - [hacer, "**hecho**", 做]
    - [morir, "**muerto**", 死]
    - [poner, "**puesto**", 放]
    - [romper, "**roto**", 弄破、弄壞]
    - [ver, "**visto**", 看]
    - [volver, "**vuelto**", 返回]
examples:
  - es: Los lunes el museo está **cerrado**.
    zh: 這間博物館星期一休館。
  - es: Tenemos una mesa **reservada** para cuatro personas.
    zh: 我們訂了一張四人桌。
  - es: ¿Dónde está la oficina de objetos **perdidos**?
    zh: 失物招領處在哪裡？
  - es: Estos zapatos están **hechos** a mano.
    zh: 這雙鞋是手工做的。
  - es: ¡A comer! La mesa está **puesta**.
    zh: 吃飯囉！餐具都擺好了。
mistake:
  incorrect: La carta está escribida en español.
  correct: La carta está escrita en español.
  explanation: escribir 的過去分詞不規則，是 **escrito**，不能套用 -ido；這裡配合 la carta 用陰性 **escrita**。
exercises:
  - id: past-participle-forms-1
    type: choice
    prompt: El hotel está ___.
    translation: 飯店的費用付清了。
    answer: pagado
    distractors: [pagando, pagar]
    explanation: 表示完成後的狀態用過去分詞 **pagado**；現在分詞 pagando 會變成「飯店正在付錢」，原形動詞 pagar 不能直接接在 estar 後面。
  - id: past-participle-forms-2
    type: choice
    prompt: 哪一個是 ver 的過去分詞？
    answer: visto
    distractors: [viendo, vestido]
    explanation: ver 的過去分詞不規則，是 **visto**；viendo 是它的現在分詞，vestido 則是 vestir 的過去分詞。
  - id: past-participle-forms-3
    type: choice
    prompt: Las ventanas del salón están ___.
    translation: 客廳的窗戶開著。
    answer: abiertas
    distractors: [abiertos, abriendo]
    explanation: 過去分詞當形容詞，要配合陰性複數的 las ventanas，用 **abiertas**；abiertos 是陽性，abriendo 表示動作正在進行，不是「開著」的狀態。
  - id: past-participle-forms-4
    type: choice
    prompt: 哪一個動詞的過去分詞是不規則的？
    answer: poner
    distractors: [tener, poder]
    explanation: poner 的過去分詞是不規則的 **puesto**；tener 和 poder 雖然現在式不規則，過去分詞卻是規則的 tenido 和 podido。
  - id: past-participle-forms-5
    type: cloze
    prompt: El ordenador está ___.
    hint: encender
    translation: 電腦是開著的。
    answers: [encendido]
    explanation: encender 是 -er 動詞，把字尾換成 -ido，字根母音不變：**encendido**。
  - id: past-participle-forms-6
    type: cloze
    prompt: ¡Cuidado! Esa silla está ___.
    hint: romper
    translation: 小心！那張椅子壞了。
    answers: [rota]
    explanation: romper 的過去分詞是不規則的 roto，配合陰性單數的 silla 改成 **rota**。
  - id: past-participle-forms-7
    type: cloze
    prompt: La habitación está limpia y las camas están ___.
    hint: hacer
    translation: 房間很乾淨，床也都鋪好了。
    answers: [hechas]
    explanation: hacer 的過去分詞是不規則的 hecho，配合陰性複數的 las camas 改成 **hechas**。
  - id: past-participle-forms-8
    type: order
    translation: 我的手機關機了。
    answers:
      - Mi móvil está apagado.
      - Está apagado mi móvil.
      - Está mi móvil apagado.
    explanation: apagar 的過去分詞 **apagado** 放在 estar 後面，表示關機之後的狀態。
