id: present-regular-er-ir
level: A1
position: 15
category: indicative
titleZh: 現在式規則變化：-er、-ir 動詞
titleEs: "Presente regular: verbos en -er e -ir"
patterns:
  - 單數主詞 + 字根 + **-o / -es / -e**
  - 複數主詞 + -er 動詞字根 + **-emos / -éis / -en**
  - 複數主詞 + -ir 動詞字根 + **-imos / -ís / -en**
points:
  - 變化方法和 -ar 動詞相同，先去掉 -er 或 -ir，再加上人稱字尾。三類規則動詞的 yo 都以 -o 結尾：**hablo**（我說）、**como**（我吃）、**vivo**（我住）。
  - 除了 yo 以外，-er 動詞的字尾都以母音 `e` 開頭，可以和 -ar 動詞對照著記：hablas 對 **comes**，hablan 對 **comen**。
  - "-ir 動詞和 -er 動詞只有 nosotros、vosotros 兩個人稱的字尾不同：**comemos**、**coméis** 對 **vivimos**、**vivís**。字尾 -éis 和 -ís 都要寫重音符號。"
  - 光看 **bebe**、**abre** 分不出是哪一類，所以背單字時要記原形。常用的 -er 動詞有 beber（喝）、leer（讀）、aprender（學）、vender（賣）；-ir 動詞有 escribir（寫）、abrir（開）、recibir（收到）。
table:
  columns: [人稱, comer, vivir]
  rows:
    - [yo, como, vivo]
    - [tú, comes, vives]
    - [él / ella / usted, come, vive]
    - [nosotros / nosotras, "**comemos**", "**vivimos**"]
    - [vosotros / vosotras, "**coméis**", "**vivís**"]
    - [ellos / ellas / ustedes, comen, viven]
examples:
  - es: Soy de Tainan, pero **vivo** en Taipéi.
    zh: 我是台南人，不過住在台北。
  - es: ¡**Aprendes** muy rápido!
    zh: 你學得真快！
  - es: El supermercado **abre** todos los días.
    zh: 這家超市每天都營業。
  - es: Hoy **comemos** en un restaurante japonés.
    zh: 我們今天要在一家日本料理店吃午餐。
  - es: Vosotras **escribís** muy bien en español.
    zh: 妳們的西班牙文寫得很好。
  - es: Los niños **beben** zumo de naranja.
    zh: 孩子們喝柳橙汁。
mistake:
  incorrect: Nosotros vivemos en Madrid.
  correct: Nosotros vivimos en Madrid.
  explanation: vives、vive、viven 的字尾都和 -er 動詞一樣，所以很容易類推出 ~~vivemos~~。-ir 動詞的 nosotros 字尾是 -imos，要說 **vivimos**。
exercises:
  - id: present-regular-er-ir-1
    type: choice
    prompt: Yo ___ el periódico en el metro.
    translation: 我都在捷運上看報紙。
    answer: leo
    distractors: [lee, lees]
    explanation: leer 的字根是 le-，加上 yo 的字尾 -o，成為 **leo**；lee 配 él、ella 或 usted，lees 配 tú。
  - id: present-regular-er-ir-2
    type: choice
    prompt: La señora García ___ flores en la plaza.
    translation: 賈西亞太太在廣場上賣花。
    answer: vende
    distractors: [vendo, venden]
    explanation: la señora García 是第三人稱單數，所以用 **vende**；vendo 是「我賣」，venden 要配複數主詞。
  - id: present-regular-er-ir-3
    type: choice
    prompt: Ustedes ___ en un barrio muy bonito.
    translation: 各位住的這一區真漂亮。
    answer: viven
    distractors: [vivimos, vive]
    explanation: ustedes 搭配第三人稱複數，所以用 **viven**；vivimos 配 nosotros，vive 配單數的 usted。
  - id: present-regular-er-ir-4
    type: choice
    prompt: Hoy nosotros ___ la tienda muy temprano.
    translation: 今天我們很早就開店。
    answer: abrimos
    distractors: [abremos, abrís]
    explanation: abrir 是 -ir 動詞，nosotros 的字尾是 -imos，所以用 **abrimos**；~~abremos~~ 誤用了 -er 動詞的字尾，abrís 則配 vosotros。
  - id: present-regular-er-ir-5
    type: cloze
    prompt: Tú ___ mucho café.
    hint: beber，現在式
    translation: 你咖啡喝得很多。
    answers: [bebes]
    explanation: beber 的字根是 beb-，加上 tú 的字尾 -es，成為 **bebes**。
  - id: present-regular-er-ir-6
    type: cloze
    prompt: Nosotras ___ en el parque todos los días.
    hint: correr，現在式
    translation: 我們每天都在公園跑步。
    answers: [corremos]
    explanation: correr 是 -er 動詞，nosotras 的字尾是 -emos，所以用 **corremos**。
  - id: present-regular-er-ir-7
    type: cloze
    prompt: Vosotros ___ muchos mensajes.
    hint: recibir，現在式
    translation: 你們常收到很多訊息。
    answers: [recibís]
    explanation: recibir 是 -ir 動詞，vosotros 的字尾是帶重音符號的 -ís，所以用 **recibís**。
  - id: present-regular-er-ir-8
    type: order
    translation: 他們在寫一封電子郵件。（以動詞開頭）
    answers:
      - Escriben un correo electrónico.
    explanation: "**Escriben** 的字尾 -en 表示主詞是「他們」；後面接 un correo electrónico，形容詞 electrónico 放在名詞後面。"
